import { heightOf, widthOf, type Box } from "../page-layout/geometry";
import { upright } from "./page-words";
import { heap, scratchFloats, type OpenPdf } from "./pdfium";

type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];
type Point = [x: number, y: number];

export interface Drawing {
  /** Level and upright lines, which may be the borders of tables. */
  rules: Box[];
  /** The share of the page that pictures cover. */
  pictured: number;
  paths: number;
}

const OBJECT = { path: 2, image: 3, form: 5 };
const SEGMENT = { line: 0, curve: 1 };
const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const THIN = 2.5;
const SHORTEST_RULE = 5;
/** Past these a page or a path is an illustration, and tracing it would only cost time. */
const MAX_RULES = 3000;
const MAX_SEGMENTS = 400;

const moved = ([a, b, c, d, e, f]: Matrix, x: number, y: number): Point => [a * x + c * y + e, b * x + d * y + f];

export function pageDrawing(pdf: OpenPdf, page: number, quarters: number): Drawing {
  const { lib, scratch } = pdf;
  const area = lib.FPDF_GetPageWidthF(page) * lib.FPDF_GetPageHeightF(page);
  const drawing: Drawing = { rules: [], pictured: 0, paths: 0 };

  function matrixOf(object: number, outer: Matrix): Matrix {
    lib.FPDFPageObj_GetMatrix(object, scratch);
    const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = scratchFloats(pdf, 6);
    const [A, B, C, D] = outer;
    return [a * A + b * C, a * B + b * D, c * A + d * C, c * B + d * D, ...moved(outer, e, f)];
  }

  function addRule(points: Point[]): void {
    const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
    const rule = upright(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys), quarters);
    const sides = [widthOf(rule), heightOf(rule)];
    if (Math.min(...sides) <= THIN && Math.max(...sides) >= SHORTEST_RULE) drawing.rules.push(rule);
  }

  /** A stroked path gives its sides; a filled one is a rule only if it is thin, and otherwise shading. */
  function trace(path: number, outer: Matrix): void {
    const count = lib.FPDFPath_CountSegments(path);
    if (count > MAX_SEGMENTS) return;
    const shapes: number[][] = [];
    for (let index = 0; index < count; index++) {
      const segment = lib.FPDFPath_GetPathSegment(path, index);
      const type = lib.FPDFPathSegment_GetType(segment);
      if (type === SEGMENT.curve) return;
      if (type !== SEGMENT.line) shapes.push([]);
      shapes.at(-1)?.push(segment);
    }
    const matrix = matrixOf(path, outer);
    lib.FPDFPath_GetDrawMode(path, scratch, scratch + 4);
    const stroked = heap(lib).HEAPU8[scratch + 4];
    for (const segments of shapes) {
      const points = segments.map((segment) => {
        lib.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
        const [x = 0, y = 0] = scratchFloats(pdf, 2);
        return moved(matrix, x, y);
      });
      if (stroked) for (let end = 2; end <= points.length; end++) addRule(points.slice(end - 2, end));
      else addRule(points);
    }
  }

  function visit(object: number, outer: Matrix): void {
    const type = lib.FPDFPageObj_GetType(object);
    if (type === OBJECT.form) {
      const matrix = matrixOf(object, outer);
      const count = lib.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++) visit(lib.FPDFFormObj_GetObject(object, index), matrix);
    } else if (type === OBJECT.image) {
      const [a, b, c, d] = matrixOf(object, outer);
      drawing.pictured += Math.abs(a * d - b * c) / area;
    } else if (type === OBJECT.path) {
      drawing.paths += 1;
      if (drawing.rules.length < MAX_RULES) trace(object, outer);
    }
  }

  const count = lib.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) visit(lib.FPDFPage_GetObject(page, index), IDENTITY);
  return drawing;
}
