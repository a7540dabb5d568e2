import { Observable } from '../../core/Observable';
import { canvasOf, type Point, type Rect } from '../../core/panel/geometry';
import { guideFinder, type Guides, moved, resized } from '../../core/panel/grid';
import type { Item } from '../../core/panel/itemSchema';
import { minSizeOf } from '../../core/panel/sizes';
import { hitTest } from './hitTest';
import type { EditorModel } from './useEditor';

/** A finger that moves less than this, in screen dp, has only tapped. */
const TAP_SLOP = 6;

export interface DragContext {
  editor: EditorModel;
  scale: number;
  onOpen: (item: Item) => void;
}

export interface DragPreview {
  id: string;
  rect: Rect;
  guides: Guides;
}

interface DragStart {
  item: Item;
  /** Where the finger came down, on the screen. */
  from: Point;
  byHandle: boolean;
  guidesOf: (rect: Rect) => Guides;
}

/** One finger on the Editor's canvas. The interface changes only when it lifts; until then, `preview` does. */
export class Drag {
  readonly preview = new Observable<DragPreview | null>(null);
  private start: DragStart | null = null;

  begin({ editor, scale }: DragContext, from: Point): void {
    const hit = hitTest(editor.panel.items, editor.selectedId, from, scale);
    const others = editor.panel.items.filter((item) => item !== hit?.item);
    this.start = hit ? { ...hit, from, guidesOf: guideFinder(others) } : null;
    editor.select(hit?.item.id ?? null);
  }

  move({ editor, scale }: DragContext, to: Point): void {
    if (!this.start) return;
    const { item, from, byHandle, guidesOf } = this.start;
    const last = this.preview.get();
    if (!last && Math.hypot(to.x - from.x, to.y - from.y) < TAP_SLOP) return;
    const travel = { x: (to.x - from.x) / scale, y: (to.y - from.y) / scale };
    const canvas = canvasOf(editor.panel);
    const rect = byHandle
      ? resized(item, travel, canvas, minSizeOf(item))
      : moved(item, travel, canvas);
    if (JSON.stringify(rect) !== JSON.stringify(last?.rect)) {
      this.preview.set({ id: item.id, rect, guides: guidesOf(rect) });
    }
  }

  end({ editor, onOpen }: DragContext, cancelled: boolean): void {
    const item = this.start?.item;
    const preview = this.preview.get();
    this.start = null;
    // A second finger may have undone or turned things meanwhile, and then the drag no longer applies.
    if (item && editor.panel.items.includes(item)) {
      if (preview) editor.change({ ...item, ...preview.rect });
      else if (!cancelled) onOpen(item);
    }
    this.preview.set(null);
  }
}
