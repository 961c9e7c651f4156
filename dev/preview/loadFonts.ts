const FONT_FAMILIES = ['Montserrat', 'IBMPlexSansArabic'];
const FONT_WEIGHTS = ['Medium', 'SemiBold', 'Bold'];

/** Registers each file of assets/fonts under its PostScript name, as phones do. */
export async function loadFonts(): Promise<void> {
  const fontFaces = FONT_FAMILIES.flatMap(family =>
    FONT_WEIGHTS.map(weight => `${family}-${weight}`),
  ).map(name => new FontFace(name, `url(/fonts/${name}.ttf)`));
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}
