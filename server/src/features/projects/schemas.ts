import { z } from 'zod';
import { multiPolygonSchema, polygonSchema } from '../../geometry/schemas.js';
import { createCursorSchema } from '../../http/paging.js';
import {
  daySchema,
  pageLimitSchema,
  sharingSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { redListStatusSchema, taxonGroupSchema } from '../species/schemas.js';
import { emailSchema } from '../users/schemas.js';

/** A name is used in an email's subject and in file metadata, so it is a single line. */
const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(80)
  .refine((name) => !/\p{Cc}/u.test(name), 'must not contain control characters');

const areaGeoSchema = z.union([polygonSchema, multiPolygonSchema, z.null()]);

export const projectInputSchema = z
  .object({
    id: uuidSchema.optional().meta({ description: 'Makes a retried creation idempotent.' }),
    name: nameSchema,
    description: z.string().trim().max(2000).default(''),
    areaGeo: areaGeoSchema.default(null),
    defaultSharing: sharingSchema.default('project'),
    consentNote: z.string().trim().max(2000).default(''),
    allowsLocalKnowledge: z.boolean().default(false),
    communityName: nameSchema.nullable().default(null),
    consentedOn: daySchema.nullable().default(null),
  })
  .refine((input) => !input.allowsLocalKnowledge || (input.communityName && input.consentedOn), {
    path: ['communityName'],
    error: 'communityName and consentedOn are required when allowsLocalKnowledge is true',
  })
  .meta({ id: 'ProjectInput' });
export type ProjectInput = z.infer<typeof projectInputSchema>;

const termFields = {
  name: z.string(),
  description: z.string(),
  defaultSharing: sharingSchema,
  consentNote: z.string(),
  allowsLocalKnowledge: z.boolean(),
  communityName: z.string().nullable(),
  consentedOn: daySchema.nullable(),
};

export const projectSummarySchema = z
  .object({
    id: uuidSchema,
    ...termFields,
    isLead: z.boolean(),
    hasArea: z.boolean(),
    memberCount: z.int(),
  })
  .meta({ id: 'ProjectSummary' });
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export const projectMemberSchema = z
  .object({
    id: uuidSchema,
    displayName: z.string().nullable(),
    email: z.string().nullable().meta({ description: 'Only for the lead who invited it.' }),
    isLead: z.boolean(),
    joinedAt: timestampSchema,
  })
  .meta({ id: 'ProjectMember' });
export type ProjectMember = z.infer<typeof projectMemberSchema>;

const sentInvitationSchema = z
  .object({ id: uuidSchema, email: z.string() })
  .meta({ id: 'SentInvitation' });
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const projectSchema = z
  .object({
    ...projectSummarySchema.shape,
    areaGeo: areaGeoSchema,
    members: z.array(projectMemberSchema),
    invitations: z.array(sentInvitationSchema).meta({ description: 'Empty except for the lead.' }),
    recordCount: z.int(),
    speciesCount: z.int(),
    localKnowledgeCount: z.int().meta({
      description: 'The notes that are public while allowsLocalKnowledge is true.',
    }),
    positions: z
      .array(z.object({ lat: z.number(), lng: z.number(), isObscured: z.boolean() }))
      .meta({ description: 'The public positions of the latest records.' }),
  })
  .meta({ id: 'Project' });
export type Project = z.infer<typeof projectSchema>;

export const projectSpeciesSchema = z
  .object({
    id: z.string(),
    scientificName: z.string(),
    localNames: z.record(z.string(), z.string()),
    group: taxonGroupSchema,
    status: redListStatusSchema,
    recordCount: z.int(),
  })
  .meta({ id: 'ProjectSpecies' });
export type ProjectSpecies = z.infer<typeof projectSpeciesSchema>;

export const projectSpeciesQuerySchema = z.object({
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.object({ recordCount: z.int32(), id: z.string() })).optional(),
});
export type ProjectSpeciesQuery = z.infer<typeof projectSpeciesQuerySchema>;

export const memberParamsSchema = z.object({ id: uuidSchema, userId: uuidSchema });
export const invitationParamsSchema = z.object({ id: uuidSchema, invitationId: uuidSchema });

export const handoverInputSchema = z.object({ userId: uuidSchema }).meta({ id: 'HandoverInput' });

export const invitationInputSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'InvitationInput' });

export const invitationSchema = z
  .object({
    id: uuidSchema,
    projectId: uuidSchema,
    ...termFields,
    leadName: z.string().nullable(),
  })
  .meta({ id: 'Invitation', description: "An invitation with its project's name and terms." });
export type Invitation = z.infer<typeof invitationSchema>;
