// Import this module first: React looks for the DevTools hook when it loads.

/** React's flag for a component whose render function ran. */
const PERFORMED_WORK_FLAG = 1;

let renderedFibers = null;

function collectRenderedFibers(fiber) {
  // eslint-disable-next-line no-bitwise
  if (fiber.flags & PERFORMED_WORK_FLAG) {
    renderedFibers.push(fiber);
  }
  // A subtree that did not render keeps its fibers, and their old flags.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      collectRenderedFibers(child);
    }
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_, root) =>
    renderedFibers && collectRenderedFibers(root.current),
};

function hasRenderedAncestor(fiber, fibers) {
  return (
    fiber.return !== null &&
    (fibers.includes(fiber.return) || hasRenderedAncestor(fiber.return, fibers))
  );
}

/** Returns the name of each topmost component that rendered during `action`. */
export async function listRendersDuring(action) {
  const fibers = (renderedFibers = []);
  await action();
  renderedFibers = null;
  return fibers
    .filter(fiber => !hasRenderedAncestor(fiber, fibers))
    .map(fiber => fiber.type.name);
}
