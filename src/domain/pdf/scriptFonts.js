const describeFont = (family, name, isShaped) => ({
  fileName: `${name}_400Regular.ttf`,
  modulePath: `@expo-google-fonts/${family}/400Regular/${name}_400Regular.ttf`,
  isShaped,
});

// The fonts for other scripts, 18 MB in all. Each platform ships them as files,
// and reads one only when a document needs it. In a shaped script a letter's
// form and place depend on its neighbors.
export const scriptFonts = {
  hebrew: describeFont('noto-sans-hebrew', 'NotoSansHebrew', true),
  arabic: describeFont('noto-sans-arabic', 'NotoSansArabic', true),
  devanagari: describeFont('noto-sans-devanagari', 'NotoSansDevanagari', true),
  thai: describeFont('noto-sans-thai', 'NotoSansThai', true),
  korean: describeFont('noto-sans-kr', 'NotoSansKR', false),
  emoji: describeFont('noto-emoji', 'NotoEmoji', true),
  han: describeFont('noto-sans-sc', 'NotoSansSC', false),
};
