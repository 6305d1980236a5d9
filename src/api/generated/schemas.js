// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import * as z from 'zod';
export const zCloudProjectPart = z.object({
    brand: z.string(),
    partNumber: z.string(),
    description: z.string(),
    qty: z.number()
});
export const zCloudProjectSummary = z.object({
    cloudId: z.string(),
    ownerId: z.string(),
    isOwner: z.boolean(),
    idempotencyKey: z.string().optional(),
    createdAt: z.number(),
    updatedAt: z.number(),
    title: z.string(),
    thumbnailUrl: z.string().nullable(),
    stepCount: z.number(),
    parts: z.array(zCloudProjectPart)
});
export const zProjectPage = z.object({
    items: z.array(zCloudProjectSummary),
    page: z.number(),
    hasNextPage: z.boolean()
});
/**
 * RFC 9457 problem details
 */
export const zProblem = z.object({
    type: z.string(),
    title: z.string(),
    status: z.number(),
    detail: z.string(),
    errors: z.array(z.object({
        field: z.string(),
        message: z.string()
    })).optional(),
    unknownPhotoUrls: z.array(z.string()).optional(),
    isBanned: z.boolean().optional()
});
export const zCloudStep = z.object({
    order: z.number(),
    text: z.string(),
    photoUrl: z.string().nullable()
});
export const zCloudProject = z.object({
    cloudId: z.string(),
    ownerId: z.string(),
    isOwner: z.boolean(),
    idempotencyKey: z.string().optional(),
    createdAt: z.number(),
    updatedAt: z.number(),
    title: z.string(),
    description: z.string(),
    photoUrls: z.array(z.string()),
    steps: z.array(zCloudStep),
    parts: z.array(zCloudProjectPart)
});
export const zStepInput = z.object({
    order: z.int().gte(0),
    text: z.string().max(2000),
    photoUrl: z.string().min(1).max(2000).nullish().default(null)
});
export const zProjectPartInput = z.object({
    brand: z.string().max(200).optional().default(''),
    partNumber: z.string().max(200).optional().default(''),
    description: z.string().max(200).optional().default(''),
    qty: z.int().gte(1).lte(999999)
});
export const zProjectInput = z.object({
    title: z.string().min(1).max(120),
    description: z.string().max(5000).optional().default(''),
    photoUrls: z.array(z.string().min(1).max(2000)).max(10).optional().default([]),
    steps: z.array(zStepInput).max(100).optional().default([]),
    parts: z.array(zProjectPartInput).max(300).optional().default([])
});
export const zCloudPart = z.object({
    cloudId: z.string(),
    ownerId: z.string(),
    isOwner: z.boolean(),
    idempotencyKey: z.string().optional(),
    createdAt: z.number(),
    updatedAt: z.number(),
    brand: z.string(),
    partNumber: z.string(),
    category: z.string(),
    description: z.string(),
    datasheetUrl: z.string().nullable(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable()
});
export const zPartPage = z.object({
    items: z.array(zCloudPart),
    page: z.number(),
    hasNextPage: z.boolean()
});
export const zPartInput = z.object({
    brand: z.string().max(200).optional().default(''),
    partNumber: z.string().max(200).optional().default(''),
    description: z.string().max(200).optional().default(''),
    category: z.string().max(200).optional().default(''),
    datasheetUrl: z.string().max(2000).nullish().default(null),
    photoUrl: z.string().min(1).max(2000).nullish().default(null)
});
export const zUploadedPhoto = z.object({
    url: z.string()
});
export const zReportInput = z.object({
    targetType: z.enum(['project', 'part']),
    cloudId: z.uuid(),
    reason: z.string().min(1).max(1000)
});
/**
 * One page, newest first
 */
export const zListProjectsResponse = zProjectPage;
/**
 * The published record
 */
export const zCreateProjectResponse = zCloudProject;
/**
 * The record and its photos are deleted
 */
export const zDeleteProjectResponse = z.void();
/**
 * The project
 */
export const zGetProjectResponse = zCloudProject;
/**
 * The updated project
 */
export const zUpdateProjectResponse = zCloudProject;
/**
 * One page, newest first
 */
export const zListPartsResponse = zPartPage;
/**
 * The published record
 */
export const zCreatePartResponse = zCloudPart;
/**
 * The record and its photos are deleted
 */
export const zDeletePartResponse = z.void();
/**
 * The stored photo
 */
export const zUploadPhotoResponse = zUploadedPhoto;
/**
 * A photo or its thumbnail
 */
export const zGetPhotoResponse = z.string();
/**
 * The report is recorded
 */
export const zCreateReportResponse = z.void();
/**
 * The database answers
 */
export const zGetHealthResponse = z.object({
    status: z.string()
});
