import { randomUUID } from 'node:crypto';
import {
  adTickets,
  analyseGarmentCall,
  analyseScanCall,
  type Contract,
  createProfileCall,
  type Garment,
  measurements,
  type MeasurementsEntry,
  partCount,
  partRange,
  type ProductId,
  profileIdFor,
  queueBatchCall,
  scanJobs,
  setPhotoConsentCall,
  startAdCall,
  submitTryOnCall,
  type UploadKind,
} from '@hemline/domain';
import { urlOf } from '@hemline/test/emulators';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  signInAnonymously,
  type User,
} from 'firebase/auth';
import { LOCAL_PROJECT, type Stack } from '../stack';
import { adminOf } from './admin';
import { callFunction, requestMedia } from './requests';

export const TEST_PASSWORD = 'hemline-test';

const USUAL_BODY: MeasurementsEntry = {
  shouldersCm: 40,
  chestCm: 92,
  waistCm: 76,
  hipsCm: 99,
  legCm: 78,
  heightCm: 170,
  source: 'edited',
  errorCm: {},
};

/** The receipt that the local Billing would give for a new purchase. */
export function localReceipt(productId: ProductId, expiresAt: number | null = null) {
  return { receipt: JSON.stringify({ transactionId: randomUUID(), productId, expiresAt }) };
}

function newAuth({ ports }: Stack) {
  const auth = initializeAuth(initializeApp(LOCAL_PROJECT, randomUUID()));
  connectAuthEmulator(auth, urlOf(ports.auth), { disableWarnings: true });
  return auth;
}

/** Does through the server's public interface what the app does. A refusal throws a `Refusal`. */
function shopperOf(stack: Stack, user: User) {
  const profileId = profileIdFor(user.uid);

  async function call<Request, Response>(
    contract: Contract<Request, Response>,
    request: NoInfer<Request>,
  ): Promise<Response> {
    return contract.response.parse(await callFunction(stack, user, contract.name, request));
  }

  async function upload(kind: UploadKind, file: Uint8Array): Promise<string> {
    const uploadId = randomUUID();
    for (let part = 0; part < partCount(file.length); part++) {
      const { start, end } = partRange(file.length, part);
      const query = { uploadId, kind, bytes: file.length, part };
      await requestMedia(stack, user, query, file.subarray(start, end));
    }
    return uploadId;
  }

  return {
    user,
    profileId,
    email: user.email ?? '',
    password: TEST_PASSWORD,
    call,
    upload,
    download: (path: string) => requestMedia(stack, user, { path }),
    consent: (granted = true) => call(setPhotoConsentCall, { granted }),

    async addGarment(photo: Uint8Array): Promise<Garment> {
      const uploadId = await upload('garmentPhoto', photo);
      return call(analyseGarmentCall, { garmentId: randomUUID(), uploadId });
    },

    /** The scan once its analysis has ended, well or badly. */
    async scan(video: Uint8Array) {
      const { id } = await call(analyseScanCall, { scanId: await upload('scanVideo', video) });
      return adminOf(stack).until(scanJobs, id, ({ status }) => status !== 'analysing');
    },

    async submitTryOn(
      photo: Uint8Array,
      garments: Pick<Garment, 'id'>[],
      requestId = randomUUID(),
    ) {
      const uploadId = await upload('referencePhoto', photo);
      const garmentIds = garments.map(({ id }) => id);
      return call(submitTryOnCall, { requestId, garmentIds, uploadId, photoId: 'sample' });
    },

    async queueBatch(photo: Uint8Array, garments: Pick<Garment, 'id'>[]) {
      const uploadId = await upload('referencePhoto', photo);
      const itemIds = garments.map(({ id }) => id);
      return call(queueBatchCall, { itemIds, photo: { uploadId, photoId: 'sample' } });
    },

    /** Returns a ticket whose video has played to the end. */
    watchAd: async () => {
      const ticket = await call(startAdCall, {});
      await adminOf(stack).update(adTickets, profileId, { payableAt: 0 });
      return ticket;
    },

    saveMeasurements(entry: Partial<MeasurementsEntry> = {}) {
      const stamp = { id: profileId, profileId, updatedAt: Date.now() };
      return adminOf(stack).set(measurements, { ...USUAL_BODY, ...entry, ...stamp });
    },
  };
}
export type Shopper = ReturnType<typeof shopperOf>;

/** A guest who has signed in, and has no profile yet. */
export async function bareLogin(stack: Stack): Promise<Shopper> {
  return shopperOf(stack, (await signInAnonymously(newAuth(stack))).user);
}

async function withProfile(shopper: Shopper): Promise<Shopper> {
  await shopper.call(createProfileCall, { timeZone: 'UTC', units: 'cm' });
  return shopper;
}

export async function signUp(stack: Stack, email = `${randomUUID()}@hemline.test`) {
  const { user } = await createUserWithEmailAndPassword(newAuth(stack), email, TEST_PASSWORD);
  return withProfile(shopperOf(stack, user));
}

export async function signUpAsGuest(stack: Stack): Promise<Shopper> {
  return withProfile(await bareLogin(stack));
}
