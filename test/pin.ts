import { aPhone, type PhoneContents } from './fakes/phone';

export const PIN = '2468';

export async function aPhoneWithPin(contents: PhoneContents = {}) {
  const phone = await aPhone({ ...contents, settings: { ...contents.settings, pinSet: true } });
  phone.pinSecret = { salt: 'salt', hash: await phone.services.crypto.sha256(`salt:${PIN}`) };
  return phone;
}
