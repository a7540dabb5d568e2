import { Observable } from '../../core/Observable';
import { canvasOf, overlaps, type Point, type Rect } from '../../core/panel/geometry';
import { guideFinder, type Guides, moved, resized } from '../../core/panel/grid';
import type { Item } from '../../core/panel/itemSchema';
import { backToFront } from '../../core/panel/stacking';
import { minSizeOf } from '../items/registry';
import type { EditorModel } from './useEditor';

// In screen dp, so that they suit a finger at any scale.
const TAP_SLOP = 6;
const HANDLE_REACH = 26;

export interface Scene {
  editor: EditorModel;
  scale: number;
  onOpen: (item: Item) => void;
}

export interface Draft {
  id: string;
  rect: Rect;
  guides: Guides;
}

interface Grab {
  item: Item;
  /** Where the finger came down, on the screen. */
  from: Point;
  byHandle: boolean;
  guidesOf: (rect: Rect) => Guides;
}

/** What a finger at `point` takes hold of. The selected item's handle is above everything. */
function hitTest({ editor, scale }: Scene, point: Point) {
  const finger = { x: point.x / scale, y: point.y / scale, w: 0, h: 0 };
  const reach = HANDLE_REACH / scale;
  const onHandle = ({ x, y, w, h }: Rect) => {
    // Most of a small item must stay free for moving it.
    const inward = Math.min(reach, w / 3, h / 3);
    return overlaps(finger, {
      x: x + w - inward,
      y: y + h - inward,
      w: inward + reach,
      h: inward + reach,
    });
  };
  const items = backToFront(editor.panel.items).reverse();
  const item =
    items.find((candidate) => candidate.id === editor.selectedId && onHandle(candidate)) ??
    items.find((candidate) => overlaps(finger, candidate)) ??
    items.find(onHandle);
  return item && { item, byHandle: onHandle(item) };
}

/** One finger on the Editor's canvas. The interface changes only when it lifts; until then, `draft` does. */
export class Drag {
  readonly draft = new Observable<Draft | null>(null);
  private grab: Grab | null = null;

  begin(scene: Scene, from: Point): void {
    const hit = hitTest(scene, from);
    const others = scene.editor.panel.items.filter((item) => item !== hit?.item);
    this.grab = hit ? { ...hit, from, guidesOf: guideFinder(others) } : null;
    scene.editor.select(hit?.item.id ?? null);
  }

  move({ editor, scale }: Scene, to: Point): void {
    if (!this.grab) return;
    const { item, from, byHandle, guidesOf } = this.grab;
    const last = this.draft.get();
    if (!last && Math.hypot(to.x - from.x, to.y - from.y) < TAP_SLOP) return;
    const travel = { x: (to.x - from.x) / scale, y: (to.y - from.y) / scale };
    const canvas = canvasOf(editor.panel);
    const rect = byHandle
      ? resized(item, travel, canvas, minSizeOf(item))
      : moved(item, travel, canvas);
    if (JSON.stringify(rect) !== JSON.stringify(last?.rect)) {
      this.draft.set({ id: item.id, rect, guides: guidesOf(rect) });
    }
  }

  end({ editor, onOpen }: Scene, cancelled: boolean): void {
    const item = this.grab?.item;
    const draft = this.draft.get();
    this.grab = null;
    // A second finger may have undone or turned things meanwhile, which outdates the drag.
    if (item && editor.panel.items.includes(item)) {
      if (draft) editor.change({ ...item, ...draft.rect });
      else if (!cancelled) onOpen(item);
    }
    this.draft.set(null);
  }
}
