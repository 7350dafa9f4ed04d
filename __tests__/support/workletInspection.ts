// The worklets Babel plugin gives each worklet `__initData`, with its source,
// and `__closure`, with the values that it captures.

import { GestureStateManager } from 'react-native-gesture-handler';
import * as Reanimated from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';

/** These are worklets on a phone, though not in the libraries' Jest builds. */
const LIBRARY_WORKLETS = [
  GestureStateManager,
  Reanimated.withSpring,
  Reanimated.withTiming,
  scheduleOnRN,
];

/** Returns the app's worklets that are created during `action`. */
export async function collectWorklets(action) {
  const worklets = [];
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(Function.prototype, '__initData', {
    configurable: true,
    set(initData) {
      Object.defineProperty(this, '__initData', { value: initData });
      if (!initData.location.includes('node_modules')) {
        worklets.push(this);
      }
    },
  });
  await action();
  delete Function.prototype.__initData;
  return worklets;
}

/** Omits a function that the worklet hands to `scheduleOnRN` and never calls. */
function listCaptures({ __closure: values = [], __initData: { code } }) {
  const names = code.match(/\[([^\]]*)\]=this\.__closure/)?.[1].split(',');
  return values
    .map((value, index) => [names[index], value])
    .filter(
      ([name]) =>
        !code.includes(`scheduleOnRN(${name}`) || code.includes(`${name}(`),
    );
}

/** Returns the path to each function in `value` that the UI thread cannot call. */
export function findUncallableFunctions(
  value,
  hostFunctions,
  path = value.name,
) {
  const isCallable =
    LIBRARY_WORKLETS.includes(value) || hostFunctions.includes(value);
  if (
    isCallable ||
    Object(value) !== value ||
    Reanimated.isSharedValue(value)
  ) {
    return [];
  }
  if (typeof value === 'function' && !isWorkletFunction(value)) {
    return [path];
  }
  const children =
    typeof value === 'function' ? listCaptures(value) : Object.entries(value);
  return children.flatMap(([name, child]) =>
    findUncallableFunctions(child, hostFunctions, `${path} > ${name}`),
  );
}
