import { z } from 'zod';
import { carModelSchema, citySummarySchema } from './catalog';
import {
  cityIdSchema,
  displayNameSchema,
  idSchema,
  timestampSchema,
} from './fields';
import type { RouteTable } from './routeDefinition';

/** What one driver may learn about another. */
export const driverSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  car: carModelSchema.nullable(),
});

const profileInputSchema = z.object({
  displayName: displayNameSchema,
  /** Null selects the city of the driver's first drive. */
  cityId: cityIdSchema.nullable(),
  carModelId: z.int32().nullable(),
  hidePublic: z.boolean(),
});

const profileSchema = driverSchema.extend({
  cityId: z.string().nullable(),
  city: citySummarySchema.nullable(),
  countryCode: z.string().nullable(),
  carModelId: z.int().nullable(),
  hidePublic: z.boolean(),
  createdAt: timestampSchema,
});

export const accountSchema = z.object({
  /** Equals `userId` in all other responses. */
  id: z.string(),
  email: z.string().nullable(),
  /** Null until the first `PUT /profile`. */
  profile: profileSchema.nullable(),
});

export type Driver = z.infer<typeof driverSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Account = z.infer<typeof accountSchema>;

export const accountRoutes = {
  getAccount: {
    summary: 'Get the own account and profile',
    method: 'GET',
    path: '/account',
    auth: 'session',
    status: 200,
    response: accountSchema,
  },
  getAccountExistence: {
    summary: 'Check whether an account still exists',
    method: 'GET',
    path: '/accounts/:userId/existence',
    // The phone of a deleted account has no valid session.
    auth: 'none',
    params: z.object({ userId: idSchema }),
    status: 200,
    response: z.object({ exists: z.boolean() }),
  },
  saveProfile: {
    summary: 'Create or replace the own profile',
    method: 'PUT',
    path: '/profile',
    auth: 'session',
    body: profileInputSchema,
    status: 200,
    response: profileSchema,
  },
  deleteAccount: {
    summary: 'Delete the account and all of its data',
    method: 'DELETE',
    path: '/account',
    auth: 'session',
    status: 204,
  },
} as const satisfies RouteTable;
