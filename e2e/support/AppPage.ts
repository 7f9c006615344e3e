import type { Download, Locator, Page } from '@playwright/test';

import { describeMountingType } from '../../src/lib/fit/describeFit';
import type { CheckInput } from '../../src/lib/fit/schemas';
import { createI18n } from '../../src/lib/i18n/createI18n';

type Name = string | RegExp;
type Rail = 'Front rail' | 'Rear rail';

const { t } = createI18n('en');

/** Operates the preview as a user would: by role and label, with real key and pointer events. */
export class AppPage {
  constructor(readonly page: Page) {}

  async openApp(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.page.getByRole('tablist').waitFor();
  }

  /** A string matches the start of a label. The last match is the one in an open dialog. */
  getButton(name: Name): Locator {
    const pattern = typeof name === 'string' ? new RegExp(`^${name}($|, )`) : name;
    return this.page.getByRole('button', { name: pattern }).last();
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  getBanner(): Locator {
    return this.getButton(/^(Verdict: |判定：)/);
  }

  getReadout(side: 'Front' | 'Rear'): Locator {
    return this.page.getByRole('group', { name: `${side} clearance` });
  }

  getSlider(rail: Rail): Locator {
    return this.page.getByRole('slider', { name: `${rail} position` });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async typeFields(valueByLabel: Record<string, string | number>): Promise<void> {
    for (const [label, value] of Object.entries(valueByLabel)) {
      await this.getField(label).click();
      await this.getField(label).clear();
      await this.getField(label).pressSequentially(String(value));
    }
  }

  async addCable(
    kindLabel: string,
    connectorLengthMm: number,
    bendRadiusMm: number,
  ): Promise<void> {
    await this.pressButton('Add cable');
    await this.selectOption(kindLabel);
    await this.typeFields({ 'Connector length': connectorLengthMm, 'Bend radius': bendRadiusMm });
  }

  /** Enters `input` into an empty Checker. */
  async enterCheck(input: CheckInput): Promise<void> {
    const { mounting } = input;
    await this.selectOption(`${input.marginMm} mm`);
    await this.typeFields({
      'Usable depth': input.rackDepthMm,
      'Front rail': input.frontRailMm,
      'Rear rail': input.rearRailMm,
      'Device depth': input.deviceDepthMm,
      'Front protrusion': input.frontProtrusionMm,
      'Rear protrusion': input.rearProtrusionMm,
    });

    await this.pressButton(/^Mounting:/);
    await this.selectOption(describeMountingType(mounting.type, false, t));
    await this.page
      .getByRole('switch', { name: 'Mounted from the rear' })
      .setChecked(input.isReversed);
    if (mounting.type === 'railKit') {
      await this.typeFields({
        'Min spacing': mounting.minSpacingMm,
        'Max spacing': mounting.maxSpacingMm,
        'Kit depth': mounting.kitDepthMm ?? '',
      });
    }

    for (const cable of input.cables) {
      await this.addCable(
        t(`fit.cableKind.${cable.kind}`),
        cable.connectorLengthMm,
        cable.bendRadiusMm,
      );
      if (cable.isSideSwapped) await this.pressButton(/^Rack side:/);
    }
  }

  /** Scrolls the Checker to its top and returns the diagram. */
  async showDiagram(): Promise<Locator> {
    const diagram = this.page.getByRole('img');
    await diagram.evaluate(element => element.scrollIntoView({ block: 'end' }));
    return diagram;
  }

  /** Presses the pointer on a slider. Returns a function that drags it to a fraction of the track. */
  async startSliderDrag(rail: Rail): Promise<(trackFraction: number) => Promise<void>> {
    await this.showDiagram();
    const { x, y, width, height } = await this.getSlider(rail).evaluate(element =>
      element.getBoundingClientRect().toJSON(),
    );
    await this.page.mouse.move(x + width / 2, y + height / 2);
    await this.page.mouse.down();
    return trackFraction => this.page.mouse.move(x + width * trackFraction, y + height / 2);
  }

  async downloadFile(buttonName: string): Promise<Download> {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return download;
  }

  async chooseFile(buttonName: string, fileName: string, content: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await chooser
    ).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  /** Imports `csvText` into an empty library. */
  async importDevices(csvText: string): Promise<void> {
    await this.openTab('Library');
    await this.pressButton('Import a spreadsheet');
    await this.chooseFile('Choose a file', 'devices.csv', csvText);
    await this.pressButton(/^Import \d+ devices?$/);
    await this.getButton('Check together').waitFor();
    await this.dismissToast();
  }

  async saveCheck(name: string): Promise<void> {
    await this.pressButton('Save');
    await this.typeFields({ Name: name });
    await this.getField('Name').press('Enter');
    await this.getButton('Next rack').waitFor();
  }

  /** Does nothing when the toast has already timed out. */
  async dismissToast(): Promise<void> {
    await this.getButton('Dismiss').evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
  }
}
