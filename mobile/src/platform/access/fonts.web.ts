import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

// Only Latin is bundled. Other scripts come from the system, as they do on a tablet.
const fontFamily = 'Inter, system-ui, sans-serif';

export const FONTS = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  semibold: { fontFamily, fontWeight: '600' },
} as const;

/** Does not wait for the file: text shows in the system's font until it arrives. */
export async function loadFonts(): Promise<void> {
  document.fonts.add(
    new FontFace('Inter', `url("${inter}")`, { weight: '100 900', display: 'swap' }),
  );
}
