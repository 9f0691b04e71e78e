const color = {
  ink: "#1D2327",
  inkRaised: "#343C42",
  action: "#377473",
  actionWash: "#E9EFEF",
  page: "#F6F6F6",
  card: "#FDFDFD",
  divider: "#E8E8E8",
  body: "#4D4D4D",
  muted: "#666666",
  onInk: "#D2D2D2",
  fieldBorder: "#707070",
  attention: "#F0913A",
  caution: "#8A4A0B",
  cautionWash: "#FAE7D6",
  danger: "#A20E0E",
  dangerWash: "#F4E5E5",
  link: "#2271B1",
  info: "#1B5A8E",
  infoWash: "#E7EFF5",
  scrim: "rgba(29, 35, 39, 0.6)",
  veil: "rgba(29, 35, 39, 0.7)",
  shade: "rgba(29, 35, 39, 0.85)",
  clear: "rgba(29, 35, 39, 0)",
};

const CONTENT_WIDTH = 640;

const font = { regular: "Jost_500Medium", bold: "Jost_700Bold" };

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

const theme = {
  color,
  font,
  /** Text and fill pairs that reach a contrast of 4.5:1. */
  tone: {
    neutral: { text: color.body, fill: color.divider },
    caution: { text: color.caution, fill: color.cautionWash },
    good: { text: color.action, fill: color.actionWash },
    info: { text: color.info, fill: color.infoWash },
    danger: { text: color.danger, fill: color.dangerWash },
    alarm: { text: color.card, fill: color.danger },
    ink: { text: color.card, fill: color.ink },
    plain: { text: color.body, fill: color.card },
  },
  type: {
    brand: face(font.bold, 32, 40),
    headline: face(font.bold, 24, 32),
    figure: face(font.bold, 20, 27),
    title: face(font.bold, 16, 21),
    input: face(font.regular, 16, 21),
    label: face(font.bold, 14, 20),
    body: face(font.regular, 14, 20),
    pill: face(font.bold, 13, 18),
    tag: face(font.bold, 12, 16),
    section: {
      ...face(font.bold, 12, 16),
      letterSpacing: 0.8,
      textTransform: "uppercase",
    },
    caption: face(font.regular, 12, 16),
  },
  largestFontScale: 1.6,
  /** Centers content and stops it growing on a tablet. */
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  space: { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 },
  radius: { field: 8, tile: 12, card: 16, pill: 999 },
  size: {
    line: 1,
    pip: 6,
    meter: 8,
    iconSmall: 16,
    badge: 18,
    icon: 22,
    iconButton: 24,
    iconLarge: 32,
    target: 44,
    button: 48,
    thumb: 64,
    tile: 96,
    textArea: 104,
    figureColumn: 112,
    mosaic: 148,
    cover: 176,
    map: 340,
    gallery: 232,
    content: CONTENT_WIDTH,
  },
  shadow: {
    card: "0 0 6px rgba(29, 35, 39, 0.12)",
    focus: `0 0 0 1px ${color.action}`,
    focusInvalid: `0 0 0 1px ${color.danger}`,
    floating: "0 4px 14px rgba(29, 35, 39, 0.28)",
  },
  opacity: { pressed: 0.7, disabled: 0.45 },
  motion: {
    quick: 150,
    regular: 250,
    slow: 300,
    pulse: 800,
    toast: 3000,
    spring: { friction: 9, tension: 70 },
  },
};

export default theme;
