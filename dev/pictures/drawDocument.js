import sharp from "sharp";
import { faint, IRON, WHITE } from "./color.js";
import { randomFor } from "./random.js";
import {
  at,
  disc,
  picture,
  rect,
  shape,
  spaced,
  stroke,
  times,
  turned,
} from "./svg.js";

/** US Letter at 150 dots an inch. */
const PAGE = { width: 1275, height: 1650, dpi: 150 };
const MARGIN = 130;
const COLUMN = PAGE.width - MARGIN * 2;
const LETTERHEADS = ["#27496B", "#2F5F5C", "#6E3436", "#3E4660"];
const PEN = "#24408E";

const escapeMarkup = (text) =>
  String(text)
    .replace(/[^\P{Cc}\n]/gu, " ")
    .replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Wrapped text as a layer, shrunk if it would overflow its box. */
async function typeset(text, font, { left, top, width, height }) {
  if (!text.trim()) return { layers: [], bottom: top };
  const { data, info } = await sharp({
    text: {
      text: escapeMarkup(text),
      font,
      width,
      dpi: PAGE.dpi,
      spacing: 14,
      rgba: true,
    },
  })
    .resize(width, height, { fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { layers: [{ input: data, left, top }], bottom: top + info.height };
}

function signature(random) {
  const word = (letters) =>
    `c50-40 50-110 20-80s-20 110 14 76${times(letters, () => {
      const rise = random.pick([18, 24, 30, 70]);
      return `c22-6 26-${rise} 14-${rise}s-6 ${rise + 6} 12 ${rise - 1}`;
    }).join("")}`;
  return stroke(`M0 0${word(4)}m26 6${word(6)}q40 4 70-22`, PEN, 3);
}

const crest = (color) => [
  disc(0, 0, 48, color),
  shape("M-28-10L0-30L28-10ZM-28 20h56v6h-56Z", WHITE),
  spaced(-22, 15, 4, (x) => rect(x, -6, 7, 23, WHITE)),
];

const seal = (color) => [
  times(6, (index) =>
    turned(index * 15, 0, 0, rect(-58, -58, 116, 116, "#E3C77E")),
  ),
  disc(0, 0, 62, "#F0DDA6"),
  crest(faint(color, 0.45)),
];

function stationery(random, signedAt) {
  const color = random.pick(LETTERHEADS);
  return [
    rect(0, 0, PAGE.width, PAGE.height, "#FEFDF9"),
    rect(0, 0, PAGE.width, 26, color),
    at(MARGIN + 48, 170, crest(color)),
    rect(MARGIN, 260, COLUMN, 4, color),
    rect(MARGIN, 269, COLUMN, 1, color),
    at(MARGIN + 16, signedAt - 16, signature(random)),
    rect(MARGIN, signedAt, 480, 2, IRON),
    at(1040, signedAt - 30, seal(color)),
    rect(MARGIN, 1540, COLUMN, 1, faint(IRON, 0.4)),
  ];
}

/** A signed one-page letter as a PNG. Each line is a paragraph; long ones wrap. */
export async function drawDocument({ title, lines }) {
  const box = (top, height, indent = 0) => ({
    left: MARGIN + indent,
    top,
    width: COLUMN - indent,
    height,
  });
  const body = await typeset(
    lines.filter(Boolean).join("\n\n"),
    "serif 13",
    box(340, 920),
  );
  const signedAt = body.bottom + 180;
  const others = await Promise.all([
    typeset(title, "serif bold 19", box(150, 96, 126)),
    typeset("Authorized signature", "serif 9", box(signedAt + 16, 30)),
    typeset("Sample document. Page 1 of 1.", "serif 8", box(1560, 30)),
  ]);
  const page = stationery(randomFor(title, lines), signedAt);
  return sharp(picture(page, PAGE.width, PAGE.height))
    .composite([body, ...others].flatMap(({ layers }) => layers))
    .png()
    .toBuffer();
}
