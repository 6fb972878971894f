import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "@hopperwise/core";
import { screen } from "@testing-library/react-native";
import {
  chooseFile,
  DELIVERIES_CSV,
  getAccessibleGroup,
  openImport,
  pressAndWait,
  previewCsv,
} from "../dataActions.js";
import { pressButton, selectOption } from "../userActions.js";

const buildRepeatedCsv = (row, rowCount) => `Date,kg\n${`${row}\n`.repeat(rowCount)}`;

async function pickFileWith(fields) {
  const services = await openImport();
  jest.spyOn(services.documentPicker, "pickFile").mockResolvedValue({ name: "pellets", ...fields });
  await pressAndWait("Choose a file");
}

describe("picking a file", () => {
  test("stays on the first step when the picker is cancelled", async () => {
    await openImport();
    await pressAndWait("Choose a file");

    expect(screen.getByText("Step 1 of 3")).toBeOnTheScreen();
  });

  test.each([
    ["notUtf8", { bytes: Uint8Array.of(0x53, 0xe4, 0x63) }, /Save As, then “CSV UTF-8”/],
    ["emptyFile", { text: "" }, /This file is empty/],
    ["noDataRows", { text: "Date,kg" }, /no rows below them/],
    ["notTable", { text: "Order pellets" }, /doesn’t look like a table/],
    ["malformedQuotes", { text: 'Date,kg\n2026-12-01,"30' }, /out of place in row 2/],
    ["tooManyColumns", { text: "kg,".repeat(101) }, /Row 1 has more than 100 columns/],
    [
      "tooManyRows",
      { text: buildRepeatedCsv("2026-12-01,30", MAX_IMPORT_ROW_COUNT + 1) },
      /more than 20,000 rows/,
    ],
  ])("explains the error %s", async (_code, file, expectedMessage) => {
    await chooseFile(await openImport(), file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("refuses a file over the size limit without reading it", async () => {
    const readBytes = jest.fn();
    await pickFileWith({ sizeBytes: MAX_IMPORT_BYTES + 1, readBytes });

    expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test("shows a failed read", async () => {
    await pickFileWith({ sizeBytes: 10, readBytes: () => Promise.reject(new Error("I/O error")) });

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe("checking the columns", () => {
  const text = "Giorno;Chili\n13/10/2025;45";

  test("shows the detected field of a column", async () => {
    await chooseFile(await openImport(), { text: DELIVERIES_CSV });

    expect(screen.getByRole("button", { name: "Bags" })).toHaveTextContent(/Quantity/);
  });

  test("asks for a required field that has no column", async () => {
    await chooseFile(await openImport(), { text });

    expect(screen.getByText(/column that holds the quantity/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  });

  test("previews a column that the user has mapped", async () => {
    await chooseFile(await openImport(), { text });
    await pressButton("Chili");
    await selectOption("Quantity");
    await pressAndWait("Next");

    expect(screen.getByText("45 kg · 3 bags")).toBeOnTheScreen();
  });

  test("omits a column that the user has unmapped", async () => {
    await chooseFile(await openImport(), { text: DELIVERIES_CSV });
    await pressButton(/Sawmill/);
    await selectOption("Not used");
    await pressAndWait("Next");

    expect(getAccessibleGroup("900 kg · 60 bags")).not.toHaveTextContent(/Sawmill/);
  });
});

describe("the preview", () => {
  test("counts the new suppliers", async () => {
    await previewCsv(await openImport(), DELIVERIES_CSV);

    expect(screen.getByText("2 new suppliers will be added too.")).toBeOnTheScreen();
  });

  test("offers no format choice for an unambiguous file", async () => {
    await previewCsv(await openImport(), DELIVERIES_CSV);

    expect(screen.queryByText("Please check")).toBeNull();
  });

  test.each([
    ["dateOrder", "Date;kg\n03/02/2026;30\n04/05/2026;30", "Month", "2 Mar 2026"],
    ["decimalSeparator", "Date;kg\n2026-02-03;1.050", "Comma (1,5)", "1,050 kg · 70 bags"],
    ["quantityUnit", "Date;Quantity\n2026-02-03;4", "Bags", "60 kg · 4 bags"],
    ["priceUnit", "Date;Bags;Price\n2026-02-03;2;12", "1 bag", "€24.00"],
  ])("applies the user's choice of %s", async (_name, text, optionLabel, expectedText) => {
    await previewCsv(await openImport(), text);
    await selectOption(optionLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("applies the user's choice of currency", async () => {
    await previewCsv(await openImport(), "Date;kg;Cost\n2026-02-03;900;350");
    await pressButton("Currency");
    await selectOption("GBP");

    expect(screen.getByText("£350.00")).toBeOnTheScreen();
  });

  test("keeps an earlier choice when another is made", async () => {
    await previewCsv(await openImport(), "Date;Quantity\n03/02/2026;4");
    await selectOption("Month");
    await selectOption("Bags");

    expect(getAccessibleGroup("60 kg · 4 bags")).toHaveTextContent(/2 Mar 2026/);
  });
});

describe("rejected rows", () => {
  test("are listed with their number and reason", async () => {
    await previewCsv(await openImport(), `${DELIVERIES_CSV}\n\n2026-02-30,5`);

    expect(getAccessibleGroup("Row 5")).toHaveTextContent(/“2026-02-30” isn’t a usable date/);
  });

  test("are counted in a warning, without the skipped rows", async () => {
    await previewCsv(await openImport(), `${DELIVERIES_CSV}\n2026-02-30,5\nTotal,75`);

    expect(screen.getByText("1 row can’t be imported")).toBeOnTheScreen();
  });

  test("include a total row as skipped", async () => {
    await previewCsv(await openImport(), `${DELIVERIES_CSV}\nTotal,70,412.50`);

    expect(getAccessibleGroup("Row 4")).toHaveTextContent(/Skipped/);
  });

  test("include a number that an unquoted comma splits", async () => {
    await previewCsv(await openImport(), "Date,kg,Cost,Supplier\n2026-12-01,1,000,380");

    expect(getAccessibleGroup("Row 2")).toHaveTextContent(/split a number in two/);
  });

  test("are not hidden by earlier skipped rows", async () => {
    await previewCsv(
      await openImport(),
      `${DELIVERIES_CSV}${"\nTotal,70".repeat(5)}\n2026-02-30,5`,
    );

    expect(screen.getByText("Row 9")).toBeOnTheScreen();
  });

  test("leave nothing to import when there is no other row", async () => {
    await previewCsv(await openImport(), "Date,kg\n2026-12-01,0");

    expect(screen.getByText("No row can be imported")).toBeOnTheScreen();
  });

  test("are rendered one viewport at a time", async () => {
    await previewCsv(await openImport(), buildRepeatedCsv("2026-12-01,0", MAX_IMPORT_ROW_COUNT));
    await pressButton("See all 20,000 rows");

    expect(screen.getByText("Row 10")).toBeOnTheScreen();
    expect(screen.getAllByText(/^Row \d+$/).length).toBeLessThan(50);
  });
});
