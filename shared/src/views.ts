import { openingView, WHITEBOARD_ID, type Material, type ViewState } from './model';

/** What can be shown, as far as a view cares. */
export interface Shelf {
  materials: readonly Pick<Material, 'id' | 'pageCount'>[];
  whiteboard: readonly unknown[];
}

/** Undefined if there is no such material. */
export function lastPageOf(shelf: Shelf, materialId: string): number | undefined {
  if (materialId === WHITEBOARD_ID) return Math.max(1, shelf.whiteboard.length);
  const material = shelf.materials.find(({ id }) => id === materialId);
  return material && (material.pageCount ?? Infinity);
}

/**
 * The nearest view that exists after a file was withdrawn or shortened, or a whiteboard page
 * removed. It is the same object if nothing had to change.
 */
export function fitView(view: ViewState, shelf: Shelf): ViewState {
  let fitted = view;
  const last = lastPageOf(shelf, view.materialId);
  if (last === undefined) {
    const { split, rightMaterialId, rightPage, seq } = view;
    const first = openingView(shelf.materials[0]?.id ?? WHITEBOARD_ID);
    fitted = { ...view, ...first, split, rightMaterialId, rightPage, seq };
  } else if (view.page > last) fitted = { ...view, page: last };

  if (view.rightMaterialId === null) return fitted;
  const lastRight = lastPageOf(shelf, view.rightMaterialId);
  if (lastRight === undefined) {
    return { ...fitted, split: false, rightMaterialId: null, rightPage: null, right: undefined };
  }
  return (view.rightPage ?? 1) > lastRight ? { ...fitted, rightPage: lastRight } : fitted;
}

/** Keeps a view on its whiteboard page when the page of this number is taken out. */
export function withoutWhiteboardPage(view: ViewState, removed: number): ViewState {
  const moves = (materialId: string | null, page: number): boolean =>
    materialId === WHITEBOARD_ID && page >= removed && page > 1;
  const { page, rightPage } = view;
  const left = moves(view.materialId, page) ? { ...view, page: page - 1 } : view;
  return rightPage && moves(view.rightMaterialId, rightPage)
    ? { ...left, rightPage: rightPage - 1 }
    : left;
}
