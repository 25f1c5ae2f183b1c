import type { Box } from '../layout/box.js';
import type { GrayImage } from './gray-image.js';

/** Adjacent ink pixels of one row; `right` is exclusive. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

/** An 8-connected region of ink. */
export interface Component extends Box {
  area: number;
  runs: Run[];
}

interface LinkedRun extends Run {
  parent: LinkedRun | null;
  component: Component | null;
}

function findRoot(run: LinkedRun): LinkedRun {
  let root = run;
  while (root.parent) {
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
}

function findRuns({ pixels, width }: GrayImage, y: number, inkThreshold: number): LinkedRun[] {
  const runs: LinkedRun[] = [];
  const offset = y * width;
  for (let x = 0; x < width; x += 1) {
    const left = x;
    while (x < width && (pixels[offset + x] ?? 0) < inkThreshold) x += 1;
    if (x > left) runs.push({ y, left, right: x, parent: null, component: null });
  }
  return runs;
}

function linkRuns(upperRuns: LinkedRun[], lowerRuns: LinkedRun[]): void {
  let [upperIndex, lowerIndex] = [0, 0];
  for (;;) {
    const upper = upperRuns[upperIndex];
    const lower = lowerRuns[lowerIndex];
    if (!upper || !lower) return;
    if (upper.left <= lower.right && lower.left <= upper.right) {
      const [upperRoot, lowerRoot] = [findRoot(upper), findRoot(lower)];
      if (upperRoot !== lowerRoot) lowerRoot.parent = upperRoot;
    }
    if (upper.right < lower.right) upperIndex += 1;
    else lowerIndex += 1;
  }
}

export function findComponents(image: GrayImage, inkThreshold: number): Component[] {
  const runsByRow: LinkedRun[][] = [];
  for (let y = 0; y < image.height; y += 1) {
    const runs = findRuns(image, y, inkThreshold);
    linkRuns(runsByRow.at(-1) ?? [], runs);
    runsByRow.push(runs);
  }

  const components: Component[] = [];
  for (const run of runsByRow.flat()) {
    const root = findRoot(run);
    if (!root.component) {
      root.component = { left: run.left, top: run.y, right: 0, bottom: 0, area: 0, runs: [] };
      components.push(root.component);
    }
    const { component } = root;
    component.left = Math.min(component.left, run.left);
    component.right = Math.max(component.right, run.right);
    component.bottom = run.y + 1;
    component.area += run.right - run.left;
    component.runs.push(run);
  }
  return components;
}
