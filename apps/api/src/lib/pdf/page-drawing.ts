import type { Box } from "../page-layout/geometry";
import { upright } from "./page-words";
import { scratchFloats, type OpenPdf } from "./pdfium";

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

  function addRule([x1, y1]: Point, [x2, y2]: Point): void {
    const [across, down] = [Math.abs(x2 - x1), Math.abs(y2 - y1)];
    if (Math.min(across, down) > THIN || Math.max(across, down) < SHORTEST_RULE) return;
    drawing.rules.push(upright(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2), quarters));
  }

  function trace(path: number, outer: Matrix): void {
    const count = lib.FPDFPath_CountSegments(path);
    if (count > MAX_SEGMENTS) return;
    const matrix = matrixOf(path, outer);
    let from: Point = [0, 0];
    for (let index = 0; index < count; index++) {
      const segment = lib.FPDFPath_GetPathSegment(path, index);
      const type = lib.FPDFPathSegment_GetType(segment);
      if (type === SEGMENT.curve) return;
      lib.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
      const [x = 0, y = 0] = scratchFloats(pdf, 2);
      const to = moved(matrix, x, y);
      if (type === SEGMENT.line) addRule(from, to);
      from = to;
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
