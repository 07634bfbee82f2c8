import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

const REGULAR = 'IBMPlexSansArabic-Regular';
const MEDIUM = 'IBMPlexSansArabic-Medium';
const SEMIBOLD = 'IBMPlexSansArabic-SemiBold';

export const fontAssets = {
  [REGULAR]: IBMPlexSansArabic_400Regular,
  [MEDIUM]: IBMPlexSansArabic_500Medium,
  [SEMIBOLD]: IBMPlexSansArabic_600SemiBold,
};

export const typography = {
  gauge: { fontFamily: SEMIBOLD, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: SEMIBOLD, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: SEMIBOLD, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: SEMIBOLD, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  // Without lineHeight, which shifts the text of a single-line input off-centre on iOS.
  input: { fontFamily: REGULAR, fontSize: 16 },
  stepperInput: { fontFamily: SEMIBOLD, fontSize: 18 },
};
