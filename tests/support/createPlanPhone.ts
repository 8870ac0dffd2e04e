import type { ItemReference } from '../../src/domain/item';
import type { SharedPlan } from '../../src/domain/sharedPlan';
import { selectPlans } from '../../src/stores/buddies/planStore';
import { GROUP, USER } from './buddyRecords';
import { createBuddyPhone } from './createBuddyPhone';

export function createPlan(values: Partial<SharedPlan> = {}): SharedPlan {
  return {
    id: 'opener',
    groupId: GROUP.id,
    userId: 'jo',
    displayName: 'Jo Ruiz',
    name: 'Opening day',
    version: 1,
    sizeBytes: 1000,
    updatedAt: '2026-10-02T00:00:00Z',
    ...values,
  };
}

/** A connected phone whose server records each upload and serves the file given to `openPlan`. */
export async function createPlanPhone() {
  const context = await createBuddyPhone();
  const { phone, server } = context;
  const uploads: { name: string; gpx: string }[] = [];
  let servedGpx = '';
  const answerOtherRequest = server.transport.fetch;
  server.transport.fetch = async request => {
    if (request.url.endsWith('/file')) {
      return new Response(servedGpx);
    }
    if (request.method !== 'POST' || !request.url.endsWith('/plans')) {
      return answerOtherRequest(request);
    }
    const form = (await request.formData()) as unknown as Map<string, unknown>;
    const name = form.get('name') as string;
    uploads.push({ name, gpx: await (form.get('file') as Blob).text() });
    return new Response(JSON.stringify(createPlan({ name, userId: USER.id })), { status: 201 });
  };

  /** Returns the uploaded file. */
  async function sharePlan(references: ItemReference[], name = 'Opening day') {
    await phone.stores.plans.getState().sharePlan(GROUP.id, name, references);
    return uploads.at(-1)!.gpx;
  }

  async function openPlan(gpx: string, values: Partial<SharedPlan> = {}) {
    servedGpx = gpx;
    await phone.stores.planPreview.getState().openPreview(createPlan(values));
    return phone.stores.planPreview.getState().preview;
  }

  async function addPlan(gpx: string, values: Partial<SharedPlan> = {}) {
    await openPlan(gpx, values);
    return phone.stores.planPreview.getState().addPlan();
  }

  const listPlans = () => selectPlans(phone.stores.plans.getState(), GROUP.id);
  return { ...context, uploads, addPlan, listPlans, openPlan, sharePlan };
}
