/**
 * A browser follows a tap with mouse events at the same point. If the tap opened
 * or closed a dialog, they would reach another element. A phone sends none.
 */
export function discardRetargetedClicks(): void {
  let pointerDownTarget: Node | null = null;

  function discardIfRetargeted(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    if (
      !isFromKeyboard &&
      !(event.target as Node).contains(pointerDownTarget)
    ) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  document.addEventListener(
    'pointerdown',
    event => {
      pointerDownTarget = event.target as Node;
    },
    true,
  );
  document.addEventListener('mousedown', discardIfRetargeted, true);
  document.addEventListener('click', discardIfRetargeted, true);
}
