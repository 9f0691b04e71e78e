/** Shapes as SVG text. Wherever children go, nested arrays and false are fine. */

export const WIDTH = 1600;
export const HEIGHT = 1067;

const flatten = (children) =>
  [children].flat(Infinity).filter(Boolean).join("");

export function element(name, attributes, children) {
  const written = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${value}"`,
  );
  return `<${name}${written.join("")}>${flatten(children)}</${name}>`;
}

export const picture = (children, width = WIDTH, height = HEIGHT) =>
  Buffer.from(
    element(
      "svg",
      { xmlns: "http://www.w3.org/2000/svg", width, height },
      children,
    ),
  );

export const rect = (x, y, width, height, fill, rx = 0) =>
  element("rect", { x, y, width, height, fill, rx });

export const oval = (cx, cy, rx, ry, fill) =>
  element("ellipse", { cx, cy, rx, ry, fill });

export const disc = (cx, cy, r, fill) => oval(cx, cy, r, r, fill);

export const shape = (d, fill) => element("path", { d, fill });

/** Points are flat: x, y, x, y and so on. */
export const polygon = (points, fill) => element("polygon", { points, fill });

export const stroke = (d, color, width, cap = "round") =>
  element("path", {
    d,
    fill: "none",
    stroke: color,
    "stroke-width": width,
    "stroke-linecap": cap,
    "stroke-linejoin": cap === "round" ? "round" : "miter",
  });

const transformed = (transform, children) =>
  element("g", { transform }, children);

export const at = (x, y, children, scale = 1) =>
  transformed(`translate(${x} ${y}) scale(${scale})`, children);

export const turned = (degrees, x, y, children) =>
  transformed(`rotate(${degrees} ${x} ${y})`, children);

export const mirroredIf = (mirror, children) =>
  mirror ? transformed(`matrix(-1 0 0 1 ${WIDTH} 0)`, children) : children;

export const clipped = (id, outline, children) => [
  element("clipPath", { id }, outline),
  element("g", { "clip-path": `url(#${id})` }, children),
];

export const times = (count, draw) =>
  Array.from({ length: Math.round(count) }, (_, index) => draw(index));

/** Draws `count` things evenly from `first` to `last`. */
export const spaced = (first, last, count, draw) =>
  times(count, (index) =>
    draw(
      first + ((last - first) * index) / Math.max(1, Math.round(count) - 1),
      index,
    ),
  );
