// React Native implements these globals but its types omit them. It runs the callback as soon as its
// task queue is empty, without waiting for a frame, and 0.86 does not enforce `timeout`.
declare function requestIdleCallback(callback: () => void, options: { timeout: number }): number;
declare function cancelIdleCallback(id: number): void;
