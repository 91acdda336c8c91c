import { clusterMarks, getSplittingCamera, toRecordMark } from './clusterMarks';

const SIZE = { width: 400, height: 600 };

const buildMark = (lng: number, isObscured = false) =>
  toRecordMark({ id: String(lng), group: 'birds', lat: 10, lng, isObscured });

test('marks that would touch become one with their total count', () => {
  expect(clusterMarks([buildMark(77), buildMark(77.01)], 8)).toMatchObject([
    { count: 2, canSplit: true },
  ]);
});

test('the same marks stay apart at a closer zoom', () => {
  expect(clusterMarks([buildMark(77), buildMark(77.01)], 13)).toHaveLength(2);
});

test('records at one position cannot be split', () => {
  const cameras = clusterMarks([buildMark(77), buildMark(77)], 8).map((mark) =>
    getSplittingCamera(mark, 8, SIZE),
  );
  expect(cameras).toEqual([null]);
});

test('the splitting camera separates the records of a cluster', () => {
  const marks = [buildMark(77), buildMark(77.01)];
  const [camera] = clusterMarks(marks, 8).map((mark) => getSplittingCamera(mark, 8, SIZE));
  expect(clusterMarks(marks, camera?.zoom ?? 8)).toHaveLength(2);
});

test('obscured records of one cell stay a cell', () => {
  expect(clusterMarks([buildMark(77, true), buildMark(77, true)], 8)).toMatchObject([
    { isObscured: true },
  ]);
});

test('obscured records of two cells are not drawn as one of them', () => {
  expect(clusterMarks([buildMark(77, true), buildMark(77.1, true)], 5)).toMatchObject([
    { isObscured: false },
  ]);
});
