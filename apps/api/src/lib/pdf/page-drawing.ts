import type { Box } from "../page-layout/geometry";
import { upright } from "./page-words";
import { heap, written, type OpenPdf } from "./pdfium";

type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];
type Point = { x: number; y: number };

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

const moved = (m: Matrix, x: number, y: number): Point => ({
  x: m[0] * x + m[2] * y + m[4],
  y: m[1] * x + m[3] * y + m[5],
});

export function pageDrawing(pdf: OpenPdf, page: number, quarters: number): Drawing {
  const { lib, scratch } = pdf;
  const area = lib.FPDF_GetPageWidthF(page) * lib.FPDF_GetPageHeightF(page);
  const drawing: Drawing = { rules: [], pictured: 0, paths: 0 };

  function matrixOf(object: number, outer: Matrix): Matrix {
    lib.FPDFPageObj_GetMatrix(object, scratch);
    const [a, b, c, d] = [written(pdf, 0), written(pdf, 1), written(pdf, 2), written(pdf, 3)];
    const [A, B, C, D] = outer;
    const { x, y } = moved(outer, written(pdf, 4), written(pdf, 5));
    return [a * A + b * C, a * B + b * D, c * A + d * C, c * B + d * D, x, y];
  }

  function addRule(points: Point[]): void {
    let [left, bottom, right, top] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { x, y } of points) {
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.min(bottom, y);
      top = Math.max(top, y);
    }
    if (Math.min(right - left, top - bottom) <= THIN && Math.max(right - left, top - bottom) >= SHORTEST_RULE)
      drawing.rules.push(upright(left, bottom, right, top, quarters));
  }

  function isSpeck(path: number): boolean {
    lib.FPDFPageObj_GetBounds(path, scratch, scratch + 4, scratch + 8, scratch + 12);
    return Math.max(written(pdf, 2) - written(pdf, 0), written(pdf, 3) - written(pdf, 1)) < SHORTEST_RULE;
  }

  /** A stroked path gives its sides; a filled one is a rule only if it is thin, and otherwise shading. */
  function trace(path: number, outer: Matrix): void {
    if (outer === IDENTITY && isSpeck(path)) return;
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
        return moved(matrix, written(pdf, 0), written(pdf, 1));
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
