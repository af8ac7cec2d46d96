import type {Config} from '../../config.js';
import type {Context} from '../../context.js';
import {getCourier, updateCourierRow} from './queries.js';
import type {Courier, Profile, ProfileUpdate} from './schemas.js';

export async function getProfile({db, config}: Context, courierId: string): Promise<Profile> {
  return toProfile(config, await getCourier(db, courierId));
}

export async function updateProfile({db, config}: Context, courierId: string, update: ProfileUpdate): Promise<Profile> {
  return toProfile(config, await updateCourierRow(db, courierId, update));
}

function toProfile(config: Config, courier: Courier): Profile {
  return {courier, operationsPhone: config.OPERATIONS_PHONE, currencyFractionDigits: config.CURRENCIES};
}
