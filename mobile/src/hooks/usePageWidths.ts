import { useAppSelector, useAppStore } from './useStore';
import { pageWidthsChosen } from '../store/readingSlice';

interface PageWidths {
  pageWidths: number | null;
  onPageWidths: (widths: number | null) => void;
}

/** This device's choice of Fit width, as a viewer takes it. */
export function usePageWidths(): PageWidths {
  const { dispatch } = useAppStore();
  return {
    pageWidths: useAppSelector(({ reading }) => reading.pageWidths),
    onPageWidths: (widths) => dispatch(pageWidthsChosen(widths)),
  };
}
