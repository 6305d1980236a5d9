// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export type ClientOptions = {
    baseUrl: `${string}://${string}` | (string & {});
};

export type ProjectPage = {
    items: Array<CloudProjectSummary>;
    page: number;
    hasNextPage: boolean;
};

export type CloudProjectSummary = {
    cloudId: string;
    /**
     * Hexadecimal SHA-256 digest of the owner's install id
     */
    ownerId: string;
    isOwner: boolean;
    /**
     * Sent to the owner only
     */
    idempotencyKey?: string;
    /**
     * Milliseconds since the Unix epoch
     */
    createdAt: number;
    /**
     * Milliseconds since the Unix epoch
     */
    updatedAt: number;
    title: string;
    thumbnailUrl: string | null;
    stepCount: number;
    parts: Array<CloudProjectPart>;
};

export type CloudProjectPart = {
    brand: string;
    partNumber: string;
    description: string;
    qty: number;
};

/**
 * RFC 9457 problem details
 */
export type Problem = {
    type: string;
    title: string;
    status: number;
    detail: string;
    errors?: Array<{
        field: string;
        message: string;
    }>;
    /**
     * With 400: the photos to upload again
     */
    unknownPhotoUrls?: Array<string>;
    /**
     * With 403: the install is banned
     */
    isBanned?: boolean;
};

export type CloudProject = {
    cloudId: string;
    /**
     * Hexadecimal SHA-256 digest of the owner's install id
     */
    ownerId: string;
    isOwner: boolean;
    /**
     * Sent to the owner only
     */
    idempotencyKey?: string;
    /**
     * Milliseconds since the Unix epoch
     */
    createdAt: number;
    /**
     * Milliseconds since the Unix epoch
     */
    updatedAt: number;
    title: string;
    description: string;
    photoUrls: Array<string>;
    steps: Array<CloudStep>;
    parts: Array<CloudProjectPart>;
};

export type CloudStep = {
    order: number;
    text: string;
    photoUrl: string | null;
};

export type ProjectInput = {
    title: string;
    description?: string;
    photoUrls?: Array<string>;
    steps?: Array<StepInput>;
    parts?: Array<ProjectPartInput>;
};

export type StepInput = {
    /**
     * Steps are returned in ascending order
     */
    order: number;
    text: string;
    /**
     * A URL that POST /media returned to the same install
     */
    photoUrl?: string | null;
};

export type ProjectPartInput = {
    brand?: string;
    partNumber?: string;
    description?: string;
    qty: number;
};

export type PartPage = {
    items: Array<CloudPart>;
    page: number;
    hasNextPage: boolean;
};

export type CloudPart = {
    cloudId: string;
    /**
     * Hexadecimal SHA-256 digest of the owner's install id
     */
    ownerId: string;
    isOwner: boolean;
    /**
     * Sent to the owner only
     */
    idempotencyKey?: string;
    /**
     * Milliseconds since the Unix epoch
     */
    createdAt: number;
    /**
     * Milliseconds since the Unix epoch
     */
    updatedAt: number;
    brand: string;
    partNumber: string;
    category: string;
    description: string;
    datasheetUrl: string | null;
    photoUrl: string | null;
    thumbnailUrl: string | null;
};

export type PartInput = {
    brand?: string;
    partNumber?: string;
    description?: string;
    category?: string;
    /**
     * An http(s) URL
     */
    datasheetUrl?: string | null;
    /**
     * A URL that POST /media returned to the same install
     */
    photoUrl?: string | null;
};

export type UploadedPhoto = {
    /**
     * A path on this server
     */
    url: string;
};

export type ReportInput = {
    targetType: 'project' | 'part';
    cloudId: string;
    reason: string;
};

export type ListProjectsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Words that must all occur, ignoring case and accents
         */
        q?: string;
        page?: number;
        /**
         * Lists only this install's records; requires X-Install-Id
         */
        ownedOnly?: 'true' | 'false';
    };
    url: '/projects';
};

export type ListProjectsErrors = {
    /**
     * Invalid input; `errors` names the fields
     */
    400: Problem;
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type ListProjectsError = ListProjectsErrors[keyof ListProjectsErrors];

export type ListProjectsResponses = {
    /**
     * One page, newest first
     */
    200: ProjectPage;
};

export type ListProjectsResponse = ListProjectsResponses[keyof ListProjectsResponses];

export type CreateProjectData = {
    body: ProjectInput;
    headers?: {
        /**
         * Requests with the same owner and key update one record
         */
        'Idempotency-Key'?: string;
    };
    path?: never;
    query?: never;
    url: '/projects';
};

export type CreateProjectErrors = {
    /**
     * Invalid input; `errors` names the fields
     */
    400: Problem;
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The install is not the owner, or is banned
     */
    403: Problem;
    /**
     * The body is too large
     */
    413: Problem;
    /**
     * Write rate limit exceeded; see the Retry-After header
     */
    429: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type CreateProjectError = CreateProjectErrors[keyof CreateProjectErrors];

export type CreateProjectResponses = {
    /**
     * The published record
     */
    201: CloudProject;
};

export type CreateProjectResponse = CreateProjectResponses[keyof CreateProjectResponses];

export type DeleteProjectData = {
    body?: never;
    path: {
        cloudId: string;
    };
    query?: never;
    url: '/projects/{cloudId}';
};

export type DeleteProjectErrors = {
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The install is not the owner, or is banned
     */
    403: Problem;
    /**
     * Not found
     */
    404: Problem;
    /**
     * Write rate limit exceeded; see the Retry-After header
     */
    429: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type DeleteProjectError = DeleteProjectErrors[keyof DeleteProjectErrors];

export type DeleteProjectResponses = {
    /**
     * The record and its photos are deleted
     */
    204: void;
};

export type DeleteProjectResponse = DeleteProjectResponses[keyof DeleteProjectResponses];

export type GetProjectData = {
    body?: never;
    path: {
        cloudId: string;
    };
    query?: never;
    url: '/projects/{cloudId}';
};

export type GetProjectErrors = {
    /**
     * Not found
     */
    404: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type GetProjectError = GetProjectErrors[keyof GetProjectErrors];

export type GetProjectResponses = {
    /**
     * The project
     */
    200: CloudProject;
};

export type GetProjectResponse = GetProjectResponses[keyof GetProjectResponses];

export type UpdateProjectData = {
    body: ProjectInput;
    path: {
        cloudId: string;
    };
    query?: never;
    url: '/projects/{cloudId}';
};

export type UpdateProjectErrors = {
    /**
     * Invalid input; `errors` names the fields
     */
    400: Problem;
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The install is not the owner, or is banned
     */
    403: Problem;
    /**
     * Not found
     */
    404: Problem;
    /**
     * The body is too large
     */
    413: Problem;
    /**
     * Write rate limit exceeded; see the Retry-After header
     */
    429: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type UpdateProjectError = UpdateProjectErrors[keyof UpdateProjectErrors];

export type UpdateProjectResponses = {
    /**
     * The updated project
     */
    200: CloudProject;
};

export type UpdateProjectResponse = UpdateProjectResponses[keyof UpdateProjectResponses];

export type ListPartsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Words that must all occur, ignoring case and accents
         */
        q?: string;
        page?: number;
        /**
         * Lists only this install's records; requires X-Install-Id
         */
        ownedOnly?: 'true' | 'false';
    };
    url: '/parts';
};

export type ListPartsErrors = {
    /**
     * Invalid input; `errors` names the fields
     */
    400: Problem;
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type ListPartsError = ListPartsErrors[keyof ListPartsErrors];

export type ListPartsResponses = {
    /**
     * One page, newest first
     */
    200: PartPage;
};

export type ListPartsResponse = ListPartsResponses[keyof ListPartsResponses];

export type CreatePartData = {
    body: PartInput;
    headers?: {
        /**
         * Requests with the same owner and key update one record
         */
        'Idempotency-Key'?: string;
    };
    path?: never;
    query?: never;
    url: '/parts';
};

export type CreatePartErrors = {
    /**
     * Invalid input; `errors` names the fields
     */
    400: Problem;
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The install is not the owner, or is banned
     */
    403: Problem;
    /**
     * The body is too large
     */
    413: Problem;
    /**
     * Write rate limit exceeded; see the Retry-After header
     */
    429: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type CreatePartError = CreatePartErrors[keyof CreatePartErrors];

export type CreatePartResponses = {
    /**
     * The published record
     */
    201: CloudPart;
};

export type CreatePartResponse = CreatePartResponses[keyof CreatePartResponses];

export type DeletePartData = {
    body?: never;
    path: {
        cloudId: string;
    };
    query?: never;
    url: '/parts/{cloudId}';
};

export type DeletePartErrors = {
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The install is not the owner, or is banned
     */
    403: Problem;
    /**
     * Not found
     */
    404: Problem;
    /**
     * Write rate limit exceeded; see the Retry-After header
     */
    429: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type DeletePartError = DeletePartErrors[keyof DeletePartErrors];

export type DeletePartResponses = {
    /**
     * The record and its photos are deleted
     */
    204: void;
};

export type DeletePartResponse = DeletePartResponses[keyof DeletePartResponses];

export type UploadPhotoData = {
    body: {
        /**
         * A JPEG, PNG or WebP image
         */
        photo: Blob | File;
    };
    path?: never;
    query?: never;
    url: '/media';
};

export type UploadPhotoErrors = {
    /**
     * Invalid input; `errors` names the fields
     */
    400: Problem;
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The install is not the owner, or is banned
     */
    403: Problem;
    /**
     * The body is too large
     */
    413: Problem;
    /**
     * Not a JPEG, PNG or WebP image
     */
    415: Problem;
    /**
     * Write rate limit exceeded; see the Retry-After header
     */
    429: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type UploadPhotoError = UploadPhotoErrors[keyof UploadPhotoErrors];

export type UploadPhotoResponses = {
    /**
     * The stored photo
     */
    201: UploadedPhoto;
};

export type UploadPhotoResponse = UploadPhotoResponses[keyof UploadPhotoResponses];

export type GetPhotoData = {
    body?: never;
    path: {
        name: string;
    };
    query?: never;
    url: '/media/{name}';
};

export type GetPhotoErrors = {
    /**
     * Not found
     */
    404: Problem;
};

export type GetPhotoError = GetPhotoErrors[keyof GetPhotoErrors];

export type GetPhotoResponses = {
    /**
     * A photo or its thumbnail
     */
    200: Blob | File;
};

export type GetPhotoResponse = GetPhotoResponses[keyof GetPhotoResponses];

export type CreateReportData = {
    body: ReportInput;
    path?: never;
    query?: never;
    url: '/reports';
};

export type CreateReportErrors = {
    /**
     * Invalid input; `errors` names the fields
     */
    400: Problem;
    /**
     * X-Install-Id is missing or not a UUID
     */
    401: Problem;
    /**
     * The install is not the owner, or is banned
     */
    403: Problem;
    /**
     * Not found
     */
    404: Problem;
    /**
     * The body is too large
     */
    413: Problem;
    /**
     * Write rate limit exceeded; see the Retry-After header
     */
    429: Problem;
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];

export type CreateReportResponses = {
    /**
     * The report is recorded
     */
    204: void;
};

export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    /**
     * The database is unavailable
     */
    503: Problem;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    /**
     * The database answers
     */
    200: {
        status: string;
    };
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];
