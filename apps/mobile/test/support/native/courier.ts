import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { Platform } from 'react-native';
import { phone } from '../phone';

const folder = () => path.join(phone.folder, 'cache/parcels');

/** Follows modules/clinic-photos, except that nothing is sent until a test says so. */
export const courierModule = {
  send: async (list: string) => void (phone.parcels = JSON.parse(list)),
  recall: async () => void (phone.parcels = []),
  endExtraTime: async () => void (phone.hasExtraTime = false),
  askToRemind: async () => {},
  remind: async (seconds: number, title: string, text: string) => void (phone.reminder = { seconds, title, text }),
  dropReminder: async () => void (phone.reminder = null),
};

/** Needs nothing of the app. Android's job keeps the list's order, and iOS's session keeps none. */
export async function sendParcelsAsTheSystem() {
  for (const { url, file, headers } of Platform.OS === 'ios' ? [...phone.parcels].reverse() : phone.parcels) {
    const body = path.join(folder(), file);
    const status = await new Promise((resolve, reject) => {
      const request = http.request(url, { method: 'POST', headers }, (answer) => resolve(answer.resume().statusCode));
      request.on('error', reject).end(fs.readFileSync(body));
    });
    if (status === 204) fs.rmSync(body);
  }
  if (fs.readdirSync(folder()).length === 0) phone.reminder = null;
}
