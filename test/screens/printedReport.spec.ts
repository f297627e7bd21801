// Prints the PDF export's page in Chromium and counts the sheets.

import { expect, test, type Page } from '@playwright/test';
import { historyReport } from '../../src/domain/export/report';
import { PRINT_COLORS } from '../../src/theme/print';
import { AWKWARD_NAME, monthOfTrips } from '../unit/history/results';

function show(page: Page, tripsPerMonth: number[]) {
  const results = tripsPerMonth.flatMap((count, index) =>
    monthOfTrips(`2027-0${index + 1}`, count)
  );
  return page.setContent(historyReport(results, false, PRINT_COLORS));
}

async function countSheets(page: Page) {
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('history.pdf'),
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('three months, one with 120 trips, print as three pages', async ({
  page,
}) => {
  await show(page, [12, 120, 1]);
  expect(await countSheets(page)).toBe(3);
  await expect(
    page.locator('section').nth(1).locator('tr:has(td)')
  ).toHaveCount(120);
});

test('each layout, at its fullest, fits a sheet that has wide margins', async ({
  page,
}) => {
  await show(page, [40, 41, 124, 125, 3000]);
  await page.addStyleTag({ content: '@page { margin: 48px 38px; }' });
  expect(await countSheets(page)).toBe(5);
});

test('a name stays text, and only a long name is ever cut short', async ({
  page,
}) => {
  await page.setViewportSize({ width: 718, height: 1000 });
  await show(page, [40, 120]);
  await expect(page.getByText(AWKWARD_NAME).first()).toBeVisible();
  await expect(page.locator('b')).toHaveCount(0);

  const cutColumns = await page
    .locator('th, td')
    .evaluateAll((cells: HTMLTableCellElement[]) =>
      cells
        .filter(cell => cell.scrollWidth > cell.clientWidth)
        .map(
          cell =>
            cell.closest('table')?.rows[0]?.cells[cell.cellIndex]?.textContent
        )
    );
  expect([...new Set(cutColumns)]).toEqual(['Destination']);
});
