const SAMPLE = 'scenario=sample';
const CLOCK_AREA = { x: 300, y: 60 };

const enterEditMode = (phone) => phone.longPress(CLOCK_AREA);

export async function openWidgetPicker(phone) {
  await enterEditMode(phone);
  await phone.tapButton('Widgets');
}

async function openAppActions(phone, label) {
  await phone.openDrawer();
  await phone.longPress(phone.getButton(label));
}

/** Each scene is its query string, then the steps that lead to it. */
export const HOME_SCENES = {
  'home-first-run': [''],
  home: [SAMPLE],
  'home-white-wallpaper': [`${SAMPLE}&wallpaper=white&clock=12`],
  'home-second-page': [
    SAMPLE,
    (phone) => phone.swipeBetween({ x: 330, y: 420 }, { x: 30, y: 420 }),
  ],
  'home-5x6': [
    SAMPLE,
    async (phone) => {
      await phone.tapButtons('Menu', 'Settings');
      await phone.tapTab('5 × 6');
      await phone.tapButton('Back');
    },
  ],
  'home-minimal': [
    SAMPLE,
    async (phone, page) => {
      await phone.tapButtons('Menu', 'Settings');
      for (const name of ['Dock', 'Clock', 'App labels']) {
        await page.getByRole('switch', { name }).tap();
      }
      await phone.tapButton('Back');
    },
  ],
  'home-broken-widget': [
    SAMPLE,
    (_, page) =>
      page.evaluate(() => window.phone.device.changePackages({ providerNamesByWidgetId: {} })),
  ],
  'home-menu': [SAMPLE, (phone) => phone.tapButton('Menu')],
  'home-folder': [SAMPLE, (phone) => phone.tapButton('Money')],
  'edit-dragging': [
    SAMPLE,
    async (phone, page) => {
      const { width, height } = page.viewportSize();
      await phone.startLongPress(phone.getButton('Podcasts'));
      await phone.moveTouch({ x: width * 0.69, y: height * 0.63 });
    },
  ],
  'edit-refused-drop': [
    SAMPLE,
    async (phone, page) => {
      const { width, height } = page.viewportSize();
      await phone.startLongPress(phone.getButton('Podcasts'));
      await phone.moveTouch({ x: width / 2 + 24, y: height - 80 });
    },
  ],
  'edit-resize': [SAMPLE, (phone, page) => phone.longPress(page.getByLabel('Today content'))],
  'edit-undo': [
    SAMPLE,
    async (phone) => {
      await enterEditMode(phone);
      await phone.tapButton('Remove Mail');
    },
  ],
  'edit-item-sheet': [
    SAMPLE,
    async (phone) => {
      await enterEditMode(phone);
      await phone.tapButton('Maps');
    },
  ],
  'edit-move-to-page': [
    SAMPLE,
    async (phone) => {
      await enterEditMode(phone);
      await phone.tapButtons('Maps', 'Move to page');
    },
  ],
  'edit-add-to-folder': [
    SAMPLE,
    async (phone) => {
      await enterEditMode(phone);
      await phone.tapButtons('Maps', 'Add to folder');
    },
  ],
  drawer: [SAMPLE, (phone) => phone.openDrawer()],
  'drawer-letter-index': [
    'apps=international',
    async (phone, page) => {
      await phone.openDrawer();
      await phone.startTouch(page.getByLabel('Letter index'));
    },
  ],
  'drawer-no-match': [
    SAMPLE,
    async (phone, page) => {
      await phone.tapButton('Search apps');
      await page.getByRole('searchbox').fill('zzzz');
    },
  ],
  'drawer-work-paused': [
    SAMPLE,
    async (phone, page) => {
      await page.evaluate(() => {
        const { device } = window.phone;
        device.changePackages({
          profiles: device
            .getState()
            .profiles.map((profile) => ({ ...profile, isPaused: profile.isWorkProfile })),
        });
      });
      await phone.openDrawer();
      await phone.tapTab('Work');
    },
  ],
  'drawer-app-actions': [SAMPLE, (phone) => openAppActions(phone, 'Maps')],
  widgets: [SAMPLE, openWidgetPicker],
  'widgets-no-space': [
    SAMPLE,
    async (phone) => {
      await openWidgetPicker(phone);
      await phone.tapButton('Month, 4 × 3');
    },
  ],
  'widgets-no-match': [
    SAMPLE,
    async (phone, page) => {
      await openWidgetPicker(phone);
      await page.getByRole('searchbox').fill('zzzz');
    },
  ],
  'settings-hidden-apps': [
    SAMPLE,
    async (phone, page) => {
      await openAppActions(phone, 'Bank');
      await phone.tapButton('Hide');
      await page.evaluate(() => window.phone.device.pressHome());
      await phone.tapButtons('Menu', 'Settings', 'Hidden apps');
    },
  ],
  'home-recovery': [
    SAMPLE,
    async (phone, page) => {
      await page.evaluate(() => {
        for (const sql of ['BEGIN', 'PRAGMA user_version = 99', 'COMMIT']) {
          window.phone.services.openDatabase().executeSync(sql);
        }
      });
      // React logs the error that the boundary catches.
      page.removeAllListeners('console');
      await page.reload();
      await phone.getButton('Bank').waitFor();
    },
  ],
};
