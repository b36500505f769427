import { expect } from '@playwright/test';

import { CLOCK_AREA, END_EDGE, getCellCenter } from './homePoints';
import { getCenter, test } from './phone';

function queryItems(page, condition) {
  return page.evaluate(
    (sql) => window.phone.services.openDatabase().executeSync(sql),
    `SELECT * FROM home_items WHERE ${condition}`,
  );
}

async function queryShortcut(page, appName) {
  return (
    await queryItems(page, `kind = 'shortcut' AND package_name = 'org.example.${appName}'`)
  )[0];
}

test.describe('dragging', () => {
  test.beforeEach(({ phone }) => phone.openApp('scenario=sample'));

  test('acceptance check 4: a shortcut dragged to dock slot 2 has dockSlot 2 and no pageId', async ({
    phone,
    page,
  }) => {
    await phone.dragItem(phone.getButton('Browser'), getCellCenter(0, 4));

    await phone.dragItem(phone.getButton('Maps'), page.getByTestId('dock-slot-2'));
    await expect(page.getByTestId('dock-slot-2').getByLabel('Maps', { exact: true })).toBeVisible();
    await phone.restartApp();

    expect(await queryShortcut(page, 'maps')).toMatchObject({ dock_slot: 2, page_id: null });
  });

  test('acceptance check 4: a full dock refuses a sixth item', async ({ phone, page }) => {
    await phone.dragItem(phone.getButton('Maps'), page.getByTestId('dock-slot-2'));

    await expect(page.getByText('The dock is full')).toBeVisible();
    expect(await queryShortcut(page, 'maps')).toMatchObject({ dock_slot: null, column_index: 2 });
  });

  test('in edit mode an item drags without a long press', async ({ phone, page }) => {
    await phone.longPress(CLOCK_AREA);

    await phone.swipeBetween(phone.getButton('Maps'), getCellCenter(1, 4));

    await expect
      .poll(() => queryShortcut(page, 'maps'))
      .toMatchObject({ column_index: 1, row_index: 4 });
  });

  test('holding at the edge carries an item to a new page past the last one', async ({
    phone,
    page,
  }) => {
    await phone.startLongPress(phone.getButton('Maps'));
    await phone.moveTouch(END_EDGE);
    await page.getByLabel('Page 4 of 4').waitFor();
    await phone.moveTouch(getCellCenter(1, 1));
    await phone.endTouch();
    await phone.tapButton('Done');
    await phone.restartApp();

    const items = await queryItems(
      page,
      'page_id = (SELECT id FROM home_pages WHERE page_index = 3)',
    );
    expect(items).toMatchObject([
      { package_name: 'org.example.maps', column_index: 1, row_index: 1 },
    ]);
  });

  test('a drop on the center of a shortcut creates a folder', async ({ phone, page }) => {
    await phone.dragItem(getCellCenter(2, 1), getCellCenter(3, 1));
    await phone.getButton('Folder').waitFor();
    await phone.restartApp();
    await phone.tapButton('Folder');

    await expect(page.getByRole('dialog')).toContainText('MailMaps');
  });

  test('a drop on the edge of a shortcut displaces it', async ({ phone, page }) => {
    const { x, y } = getCellCenter(1, 2);

    await phone.dragItem(getCellCenter(3, 0), { x: x + 36, y });

    await expect
      .poll(() => queryShortcut(page, 'podcasts'))
      .toMatchObject({ column_index: 1, row_index: 3 });
  });

  test('a drop on the remove target removes the item', async ({ phone, page }) => {
    await phone.dragItem(phone.getButton('Maps'), CLOCK_AREA);

    await expect(phone.getButton('Undo')).toBeVisible();
    expect(await queryShortcut(page, 'maps')).toBeUndefined();
  });

  test('a widget drags like a shortcut', async ({ phone, page }) => {
    await phone.dragItem(getCellCenter(0, 0), getCellCenter(2, 3));

    await expect
      .poll(() => queryItems(page, 'widget_id = 1'))
      .toMatchObject([{ column_index: 2, row_index: 3 }]);
  });

  test('a handle resizes a widget', async ({ phone, page }) => {
    await phone.longPress(getCellCenter(0, 0));
    const handle = await getCenter(page.getByLabel('Resize from the bottom'));

    await phone.swipeBetween(handle, { x: handle.x, y: handle.y + 110 });
    await phone.tapButton('Done');
    await phone.restartApp();

    expect(await queryItems(page, 'widget_id = 1')).toMatchObject([{ span_x: 2, span_y: 3 }]);
  });

  for (const method of ['pressBack', 'pressHome', 'pauseApp']) {
    test(`${method} cancels a drag`, async ({ phone, page }) => {
      await phone.startLongPress(phone.getButton('Maps'));
      await phone.moveTouch(getCellCenter(1, 4));

      await page.evaluate((name) => window.phone.device[name](), method);
      await phone.endTouch();
      await phone.restartApp();

      expect(await queryShortcut(page, 'maps')).toMatchObject({ column_index: 2, row_index: 1 });
    });
  }

  test('entering edit mode moves no cell', async ({ phone }) => {
    const bounds = await phone.getButton('Maps').boundingBox();

    await phone.longPress(getCellCenter(1, 4));

    await expect(phone.getButton('Done')).toBeVisible();
    expect(await phone.getButton('Maps').boundingBox()).toEqual(bounds);
  });
});
