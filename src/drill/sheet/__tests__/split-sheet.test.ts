import { exceedsSizeLimit, serializeRows, splitSheet } from "../split-sheet";

const HEADER = "Set Counts Side 1-Side 2 Front-Back";
const PRINTED_LINE = "Printed: Mon, Aug 3, 2026 at 9:15 AM Opener Page 1 of 2";

const buildRow = (label) => `${label} 8 Side 1: On 40 yd ln On Front Hash`;
const buildPerformerLine = (label, id, symbol = "T") =>
  `Performer: (unnamed) Symbol: ${symbol} Label: ${label} ID:${id}`;

/** Returns each performer as `name: label label…`. */
function summarizePerformers(lines) {
  return splitSheet(lines.join("\n")).performers.map(
    ({ name, rows }) => `${name}: ${rows.map((row) => row.text.split(" ")[0]).join(" ")}`,
  );
}

test("a performer line followed by Printed: applies to the rows above it", () => {
  const lines = [
    ...[buildRow(1), buildPerformerLine("T1", 1), PRINTED_LINE],
    ...[buildRow(2), buildPerformerLine("T2", 2), PRINTED_LINE],
  ];
  expect(summarizePerformers(lines)).toEqual(["T1: 1", "T2: 2"]);
});

test("any other performer line applies to the rows below it", () => {
  const lines = [
    ...[buildPerformerLine("T1", 1), buildRow(1)],
    ...[buildPerformerLine("T2", 2), buildRow(2), PRINTED_LINE],
  ];
  expect(summarizePerformers(lines)).toEqual(["T1: 1", "T2: 2"]);
});

test("one performer's pages are joined", () => {
  const lines = [
    ...[HEADER, buildRow(1), buildPerformerLine("T1", 1), PRINTED_LINE],
    ...[`\f${HEADER}`, buildRow(2), buildPerformerLine("T1", 1), PRINTED_LINE],
  ];
  expect(summarizePerformers(lines)).toEqual(["T1: 1 2"]);
});

test("unlabeled performers are separated by ID", () => {
  const lines = [1, 2].flatMap((id) => [buildPerformerLine("(unlabeled)", id), buildRow(id)]);
  expect(summarizePerformers(lines)).toEqual(["(unlabeled): 1", "(unlabeled): 2"]);
});

test("symbols that differ only by case are different performers", () => {
  const lines = ["T", "t"].flatMap((symbol) => [buildPerformerLine("7", "", symbol), buildRow(1)]);
  expect(summarizePerformers(lines)).toEqual(["7: 1", "7: 1"]);
});

test("rows after the last footer are not assigned to that footer's performer", () => {
  const lines = [buildRow(1), buildPerformerLine("T1", 1), PRINTED_LINE, buildRow(2)];
  expect(summarizePerformers(lines)).toEqual(["T1: 1", "No name: 2"]);
});

test("titles, page numbers and blank lines are ignored", () => {
  const lines = ["Fall Show 2027\r", "\r", HEADER, `${buildRow(1)}\r`, "1 of 2", "Page 2"];
  expect(summarizePerformers(lines)).toEqual(["No name: 1"]);
});

test.each([
  ["(HS)", ["highSchool"]],
  ["(NCAA)", ["college"]],
  ["(College)", ["college"]],
  ["", []],
])("the marker %j gives the hash types %j", (marker, expected) => {
  expect(splitSheet(`${buildRow(1)} ${marker}`).hashTypes).toEqual(expected);
});

test("rows round-trip through serializeRows", () => {
  const [{ rows }] = splitSheet([buildRow(1), HEADER, buildRow(2)].join("\n")).performers;
  expect(splitSheet(serializeRows(rows)).performers[0].rows).toEqual(rows);
});

test.each([
  ["x", 2 ** 21, false],
  ["x", 2 ** 21 + 1, true],
  ["é", 2 ** 20 + 1, true],
])("exceedsSizeLimit for %j repeated %d times is %j", (character, count, expected) => {
  expect(exceedsSizeLimit(character.repeat(count))).toBe(expected);
});
