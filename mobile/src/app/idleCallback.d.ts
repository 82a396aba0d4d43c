// React Native implements these globals but its types omit them.
declare function requestIdleCallback(callback: () => void, options: { timeout: number }): number;
declare function cancelIdleCallback(id: number): void;
