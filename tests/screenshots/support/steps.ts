import { DEMO_CENTER } from '../../../dev/demo/demoArea';
import type { Stores } from '../../../src/stores/createStores';
import { type Coordinate, projectCoordinate } from '../../../src/utils/geodesy';
import type { Phone } from '../../e2e/support/Phone';

export type Step = (phone: Phone) => Promise<unknown>;

/** The longest name that a form accepts. */
export const LONG_NAME = 'Grandpa’s old ladder stand above the second beaver pond west';

export function offsetFromCenter(bearingDeg: number, distanceM: number): Coordinate {
  return projectCoordinate(DEMO_CENTER, bearingDeg, distanceM);
}

/** Of several matches it presses the last, which is a dialog's when one is open. */
export function press(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'switch' = 'button',
): Step {
  return ({ page }) => page.getByRole(role, { name, exact: true }).last().click();
}

export function openTab(name: string): Step {
  return phone => phone.openTab(name);
}

export function openTool(name: string | RegExp): Step {
  return async phone => {
    await phone.pressButton('Tools');
    await press(name)(phone);
  };
}

export function fillField(label: string, text: string): Step {
  return ({ page }) => page.getByLabel(label, { exact: true }).last().fill(text);
}

/** Waits for the text, and scrolls it into view. */
export function showText(text: string | RegExp): Step {
  return ({ page }) =>
    page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
}

export function pressMap(bearingDeg: number, distanceM: number): Step {
  return async ({ map }) => {
    await map.waitUntilIdle();
    await map.press(offsetFromCenter(bearingDeg, distanceM));
  };
}

export function centerMap(zoom: number, center: Coordinate = DEMO_CENTER): Step {
  return ({ map }) => map.moveCamera(center, zoom);
}

export function setOnline(isOnline: boolean): Step {
  return phone => phone.setOnline(isOnline);
}

/** Calls a store's action, for a state that would take long to reach through the screens. */
export function callAction<Name extends keyof Stores>(
  storeName: Name,
  actionName: keyof ReturnType<Stores[Name]['getState']>,
  ...parameters: unknown[]
): Step {
  return ({ page }) =>
    page.evaluate(
      call =>
        Reflect.get(
          window.preview.stores[call.storeName].getState(),
          call.actionName,
        )(...call.parameters),
      { storeName: storeName as keyof Stores, actionName: actionName as string, parameters },
    );
}

export function savePoint(name: string, coordinate: Coordinate): Step {
  const defaults = { category: 'stand', elevationM: null, notes: null };
  return callAction('points', 'savePoint', {
    ...defaults,
    ...coordinate,
    name,
    preferredWindDirections: [],
  });
}

export function importFile(name: string, text: string): Step {
  return async phone => {
    const fileChooser = phone.page.waitForEvent('filechooser');
    await press(/^Choose (a|another) file/)(phone);
    await (await fileChooser).setFiles({ name, mimeType: 'text/xml', buffer: Buffer.from(text) });
  };
}

/** Requests to matching URLs fail, or with `neverAnswer` stay pending. */
export function blockRequests(url: RegExp, mode: 'fail' | 'neverAnswer' = 'fail'): Step {
  return ({ page }) => page.route(url, route => (mode === 'fail' ? route.abort() : undefined));
}

export const unblockRequests: Step = ({ page }) => page.unrouteAll();
