import { baseApi as api } from "./base.api";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getServerInfo: build.query<GetServerInfoApiResponse, GetServerInfoApiArg>({
      query: () => ({ url: `/server-info` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    login: build.mutation<LoginApiResponse, LoginApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: "POST", body: queryArg.credentials }),
    }),
    verifyTwoFactorCode: build.mutation<VerifyTwoFactorCodeApiResponse, VerifyTwoFactorCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/2fa`, method: "POST", body: queryArg.body }),
    }),
    refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
      query: (queryArg) => ({ url: `/auth/refresh`, method: "POST", body: queryArg.body }),
    }),
    logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
      query: (queryArg) => ({ url: `/auth/logout`, method: "POST", body: queryArg.body }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({ url: `/auth/password`, method: "POST", body: queryArg.body }),
    }),
    setUpTwoFactor: build.mutation<SetUpTwoFactorApiResponse, SetUpTwoFactorApiArg>({
      query: (queryArg) => ({ url: `/auth/2fa/setup`, method: "POST", body: queryArg.body }),
    }),
    enableTwoFactor: build.mutation<EnableTwoFactorApiResponse, EnableTwoFactorApiArg>({
      query: (queryArg) => ({ url: `/auth/2fa/enable`, method: "POST", body: queryArg.body }),
    }),
    disableTwoFactor: build.mutation<DisableTwoFactorApiResponse, DisableTwoFactorApiArg>({
      query: (queryArg) => ({ url: `/auth/2fa/disable`, method: "POST", body: queryArg.body }),
    }),
    getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
      query: () => ({ url: `/me` }),
    }),
    listProjects: build.query<ListProjectsApiResponse, ListProjectsApiArg>({
      query: () => ({ url: `/projects` }),
    }),
    listIssues: build.query<ListIssuesApiResponse, ListIssuesApiArg>({
      query: (queryArg) => ({
        url: `/issues`,
        params: {
          search: queryArg.search,
          searchMode: queryArg.searchMode,
          boardId: queryArg.boardId,
          columnId: queryArg.columnId,
          statusCategory: queryArg.statusCategory,
          assigneeId: queryArg.assigneeId,
          reporterId: queryArg.reporterId,
          priority: queryArg.priority,
          typeName: queryArg.typeName,
          labelName: queryArg.labelName,
          columnName: queryArg.columnName,
          sort: queryArg.sort,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          includeTotal: queryArg.includeTotal,
        },
      }),
    }),
    createIssue: build.mutation<CreateIssueApiResponse, CreateIssueApiArg>({
      query: (queryArg) => ({ url: `/issues`, method: "POST", body: queryArg.newIssue }),
    }),
    countIssues: build.query<CountIssuesApiResponse, CountIssuesApiArg>({
      query: (queryArg) => ({
        url: `/issues/counts`,
        params: {
          search: queryArg.search,
          searchMode: queryArg.searchMode,
          boardId: queryArg.boardId,
          columnId: queryArg.columnId,
          statusCategory: queryArg.statusCategory,
          assigneeId: queryArg.assigneeId,
          reporterId: queryArg.reporterId,
          priority: queryArg.priority,
          typeName: queryArg.typeName,
          labelName: queryArg.labelName,
          columnName: queryArg.columnName,
        },
      }),
    }),
    getIssue: build.query<GetIssueApiResponse, GetIssueApiArg>({
      query: (queryArg) => ({ url: `/issues/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    updateIssue: build.mutation<UpdateIssueApiResponse, UpdateIssueApiArg>({
      query: (queryArg) => ({
        url: `/issues/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.issuePatch,
      }),
    }),
    createIssueLink: build.mutation<CreateIssueLinkApiResponse, CreateIssueLinkApiArg>({
      query: (queryArg) => ({
        url: `/issues/${encodeURIComponent(String(queryArg.id))}/links`,
        method: "POST",
        body: queryArg.newIssueLink,
      }),
    }),
    deleteIssueLink: build.mutation<DeleteIssueLinkApiResponse, DeleteIssueLinkApiArg>({
      query: (queryArg) => ({
        url: `/issues/${encodeURIComponent(String(queryArg.id))}/links/${encodeURIComponent(String(queryArg.linkId))}`,
        method: "DELETE",
      }),
    }),
    watchIssue: build.mutation<WatchIssueApiResponse, WatchIssueApiArg>({
      query: (queryArg) => ({
        url: `/issues/${encodeURIComponent(String(queryArg.id))}/watch`,
        method: "PUT",
      }),
    }),
    unwatchIssue: build.mutation<UnwatchIssueApiResponse, UnwatchIssueApiArg>({
      query: (queryArg) => ({
        url: `/issues/${encodeURIComponent(String(queryArg.id))}/watch`,
        method: "DELETE",
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: (queryArg) => ({
        url: `/issues/${encodeURIComponent(String(queryArg.id))}/comments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
      query: (queryArg) => ({
        url: `/issues/${encodeURIComponent(String(queryArg.id))}/comments`,
        method: "POST",
        body: queryArg.newComment,
      }),
    }),
    getComment: build.query<GetCommentApiResponse, GetCommentApiArg>({
      query: (queryArg) => ({ url: `/comments/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    updateComment: build.mutation<UpdateCommentApiResponse, UpdateCommentApiArg>({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.commentPatch,
      }),
    }),
    deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    addReaction: build.mutation<AddReactionApiResponse, AddReactionApiArg>({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}/reactions/${encodeURIComponent(String(queryArg.emoji))}`,
        method: "PUT",
      }),
    }),
    removeReaction: build.mutation<RemoveReactionApiResponse, RemoveReactionApiArg>({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}/reactions/${encodeURIComponent(String(queryArg.emoji))}`,
        method: "DELETE",
      }),
    }),
    uploadAttachment: build.mutation<UploadAttachmentApiResponse, UploadAttachmentApiArg>({
      query: (queryArg) => ({ url: `/attachments`, method: "POST", body: queryArg.body }),
    }),
    getAttachment: build.query<GetAttachmentApiResponse, GetAttachmentApiArg>({
      query: (queryArg) => ({ url: `/attachments/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    deleteAttachment: build.mutation<DeleteAttachmentApiResponse, DeleteAttachmentApiArg>({
      query: (queryArg) => ({
        url: `/attachments/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    getAttachmentContent: build.query<GetAttachmentContentApiResponse, GetAttachmentContentApiArg>({
      query: (queryArg) => ({
        url: `/attachments/${encodeURIComponent(String(queryArg.id))}/content`,
        params: {
          variant: queryArg.variant,
          expires: queryArg.expires,
          signature: queryArg.signature,
        },
      }),
    }),
    listTimeEntries: build.query<ListTimeEntriesApiResponse, ListTimeEntriesApiArg>({
      query: (queryArg) => ({
        url: `/time-entries`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    createTimeEntry: build.mutation<CreateTimeEntryApiResponse, CreateTimeEntryApiArg>({
      query: (queryArg) => ({ url: `/time-entries`, method: "POST", body: queryArg.newTimeEntry }),
    }),
    updateTimeEntry: build.mutation<UpdateTimeEntryApiResponse, UpdateTimeEntryApiArg>({
      query: (queryArg) => ({
        url: `/time-entries/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.timeEntryPatch,
      }),
    }),
    deleteTimeEntry: build.mutation<DeleteTimeEntryApiResponse, DeleteTimeEntryApiArg>({
      query: (queryArg) => ({
        url: `/time-entries/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
        method: "POST",
      }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: (queryArg) => ({ url: `/notifications/read`, method: "POST", body: queryArg.body }),
    }),
    getNotificationPrefs: build.query<GetNotificationPrefsApiResponse, GetNotificationPrefsApiArg>({
      query: () => ({ url: `/notification-prefs` }),
    }),
    updateNotificationPrefs: build.mutation<
      UpdateNotificationPrefsApiResponse,
      UpdateNotificationPrefsApiArg
    >({
      query: (queryArg) => ({
        url: `/notification-prefs`,
        method: "PATCH",
        body: queryArg.notificationPrefsPatch,
      }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/socket.io/` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetServerInfoApiResponse = /** status 200 OK */ ServerInfo;
export type GetServerInfoApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type LoginApiResponse = /** status 200 OK */ Session | TwoFactorChallenge;
export type LoginApiArg = {
  credentials: Credentials;
};
export type VerifyTwoFactorCodeApiResponse = /** status 200 OK */ Session;
export type VerifyTwoFactorCodeApiArg = {
  body: {
    challengeId: string;
    code: string;
  };
};
export type RefreshSessionApiResponse = /** status 200 OK */ Session;
export type RefreshSessionApiArg = {
  body: {
    refreshToken: string;
  };
};
export type LogoutApiResponse = unknown;
export type LogoutApiArg = {
  body: {
    refreshToken: string;
  };
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  body: {
    currentPassword: string;
    newPassword: string;
  };
};
export type SetUpTwoFactorApiResponse = /** status 200 OK */ TwoFactorSetup;
export type SetUpTwoFactorApiArg = {
  body: {
    password: string;
  };
};
export type EnableTwoFactorApiResponse = /** status 200 OK */ {
  recoveryCodes: string[];
};
export type EnableTwoFactorApiArg = {
  body: {
    code: string;
  };
};
export type DisableTwoFactorApiResponse = unknown;
export type DisableTwoFactorApiArg = {
  body: {
    password: string;
    code: string;
  };
};
export type GetCurrentUserApiResponse = /** status 200 OK */ User;
export type GetCurrentUserApiArg = void;
export type ListProjectsApiResponse = /** status 200 OK */ {
  items: Project[];
};
export type ListProjectsApiArg = void;
export type ListIssuesApiResponse = /** status 200 OK */ IssuePage;
export type ListIssuesApiArg = {
  search?: string;
  searchMode?: "auto" | "title";
  boardId?: string;
  columnId?: string;
  statusCategory?: StatusCategory;
  assigneeId?: (string | "unassigned")[];
  reporterId?: string[];
  priority?: Priority[];
  typeName?: string[];
  labelName?: string[];
  columnName?: string[];
  /** Defaults to `created` */
  sort?: IssueSort;
  cursor?: string;
  limit?: number;
  includeTotal?: boolean;
};
export type CreateIssueApiResponse =
  | /** status 200 The record that an earlier request with this id created */ Issue
  | /** status 201 Created */ Issue;
export type CreateIssueApiArg = {
  newIssue: NewIssue;
};
export type CountIssuesApiResponse = /** status 200 OK */ IssueCounts;
export type CountIssuesApiArg = {
  search?: string;
  searchMode?: "auto" | "title";
  boardId?: string;
  columnId?: string;
  statusCategory?: StatusCategory;
  assigneeId?: (string | "unassigned")[];
  reporterId?: string[];
  priority?: Priority[];
  typeName?: string[];
  labelName?: string[];
  columnName?: string[];
};
export type GetIssueApiResponse = /** status 200 OK */ Issue;
export type GetIssueApiArg = {
  id: string;
};
export type UpdateIssueApiResponse = /** status 200 OK */ Issue;
export type UpdateIssueApiArg = {
  id: string;
  issuePatch: IssuePatch;
};
export type CreateIssueLinkApiResponse =
  | /** status 200 The record that an earlier request with this id created */ IssueLink
  | /** status 201 Created */ IssueLink;
export type CreateIssueLinkApiArg = {
  id: string;
  newIssueLink: NewIssueLink;
};
export type DeleteIssueLinkApiResponse = unknown;
export type DeleteIssueLinkApiArg = {
  id: string;
  linkId: string;
};
export type WatchIssueApiResponse = unknown;
export type WatchIssueApiArg = {
  id: string;
};
export type UnwatchIssueApiResponse = unknown;
export type UnwatchIssueApiArg = {
  id: string;
};
export type ListCommentsApiResponse = /** status 200 OK */ CommentPage;
export type ListCommentsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type CreateCommentApiResponse =
  | /** status 200 The record that an earlier request with this id created */ Comment
  | /** status 201 Created */ Comment;
export type CreateCommentApiArg = {
  id: string;
  newComment: NewComment;
};
export type GetCommentApiResponse = /** status 200 OK */ Comment;
export type GetCommentApiArg = {
  id: string;
};
export type UpdateCommentApiResponse = /** status 200 OK */ Comment;
export type UpdateCommentApiArg = {
  id: string;
  commentPatch: CommentPatch;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type AddReactionApiResponse = /** status 200 OK */ Comment;
export type AddReactionApiArg = {
  id: string;
  emoji: string;
};
export type RemoveReactionApiResponse = /** status 200 OK */ Comment;
export type RemoveReactionApiArg = {
  id: string;
  emoji: string;
};
export type UploadAttachmentApiResponse =
  | /** status 200 The record that an earlier request with this id created */ Attachment
  | /** status 201 Created */ Attachment;
export type UploadAttachmentApiArg = {
  body: {
    id: string;
    issueId?: string;
    file: Blob;
  };
};
export type GetAttachmentApiResponse = /** status 200 OK */ Attachment;
export type GetAttachmentApiArg = {
  id: string;
};
export type DeleteAttachmentApiResponse = unknown;
export type DeleteAttachmentApiArg = {
  id: string;
};
export type GetAttachmentContentApiResponse =
  /** status 200 The file */ Blob | /** status 206 The bytes that the Range header selects */ Blob;
export type GetAttachmentContentApiArg = {
  id: string;
  variant: "original" | "thumbnail";
  /** Seconds since the Unix epoch */
  expires?: number | null;
  signature: string;
};
export type ListTimeEntriesApiResponse = /** status 200 OK */ TimeEntryList;
export type ListTimeEntriesApiArg = {
  startDate: string;
  endDate: string;
};
export type CreateTimeEntryApiResponse =
  | /** status 200 The record that an earlier request with this id created */ TimeEntry
  | /** status 201 Created */ TimeEntry;
export type CreateTimeEntryApiArg = {
  newTimeEntry: NewTimeEntry;
};
export type UpdateTimeEntryApiResponse = /** status 200 OK */ TimeEntry;
export type UpdateTimeEntryApiArg = {
  id: string;
  timeEntryPatch: TimeEntryPatch;
};
export type DeleteTimeEntryApiResponse = unknown;
export type DeleteTimeEntryApiArg = {
  id: string;
};
export type ListNotificationsApiResponse = /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkNotificationReadApiResponse = /** status 200 OK */ UnreadCount;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type MarkAllNotificationsReadApiResponse = /** status 200 OK */ UnreadCount;
export type MarkAllNotificationsReadApiArg = {
  body: {
    newestNotificationId: string;
  };
};
export type GetNotificationPrefsApiResponse = /** status 200 OK */ NotificationPrefs;
export type GetNotificationPrefsApiArg = void;
export type UpdateNotificationPrefsApiResponse = /** status 200 OK */ NotificationPrefs;
export type UpdateNotificationPrefsApiArg = {
  notificationPrefsPatch: NotificationPrefsPatch;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type ServerInfo = {
  adminContactEmail: string | null;
};
export type ErrorCode =
  | "validation_failed"
  | "payload_too_large"
  | "unauthorized"
  | "not_found"
  | "id_conflict"
  | "rate_limited"
  | "invalid_credentials"
  | "invalid_password"
  | "invalid_code"
  | "challenge_expired"
  | "two_factor_already_enabled"
  | "two_factor_not_enabled"
  | "column_not_on_board"
  | "parent_cycle"
  | "self_link"
  | "duplicate_link"
  | "forbidden"
  | "attachment_too_large"
  | "attachment_type_not_allowed"
  | "storage_failed"
  | "daily_limit_exceeded"
  | "service_unavailable"
  | "internal_error";
export type ApiErrorBody = {
  code: ErrorCode;
  message: string;
  remainingMinutes?: number;
  retryAfterSeconds?: number;
};
export type User = {
  id: string;
  username: string;
  displayName: string;
  avatarUrl: string | null;
  orgId: string;
  email: string;
  twoFactorEnabled: boolean;
};
export type Session = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type TwoFactorChallenge = {
  twoFactorRequired: true;
  challengeId: string;
};
export type Credentials = {
  identifier: string;
  password: string;
};
export type TwoFactorSetup = {
  secret: string;
  otpauthUri: string;
};
export type StatusCategory = "todo" | "in_progress" | "done";
export type Column = {
  id: string;
  boardId: string;
  name: string;
  statusCategory: StatusCategory;
  position: number;
};
export type Board = {
  id: string;
  projectId: string;
  name: string;
  position: number;
  columns: Column[];
};
export type IssueTypeIcon = "bug" | "story" | "task" | "subtask" | "epic";
export type IssueType = {
  id: string;
  name: string;
  icon: IssueTypeIcon;
  isSubtask: boolean;
};
export type Label = {
  id: string;
  name: string;
  color: string;
};
export type UserSummary = {
  id: string;
  username: string;
  displayName: string;
  avatarUrl: string | null;
};
export type Project = {
  id: string;
  key: string;
  name: string;
  boards: Board[];
  issueTypes: IssueType[];
  labels: Label[];
  members: UserSummary[];
  /** Removed or deactivated members */
  formerMembers: UserSummary[];
};
export type Priority = "lowest" | "low" | "medium" | "high" | "highest";
export type IssueSummary = {
  id: string;
  key: string;
  title: string;
  projectId: string;
  boardId: string;
  columnId: string;
  typeId: string;
  priority: Priority;
  assigneeId: string | null;
  reporterId: string;
  dueDate: string | null;
  parentId: string | null;
  labelIds: string[];
  createdAt: string;
  updatedAt: string;
};
export type IssuePage = {
  items: IssueSummary[];
  nextCursor: string | null;
  totalCount?: number;
};
export type IssueSort = "created" | "updated" | "priority" | "dueDate";
export type LinkRelation =
  "blocks" | "is_blocked_by" | "relates_to" | "duplicates" | "is_duplicated_by";
export type IssueLink = {
  id: string;
  relation: LinkRelation;
  issue: IssueSummary;
};
export type Attachment = {
  id: string;
  issueId: string | null;
  commentId: string | null;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  uploadedBy: string;
  createdAt: string;
  kind: "image" | "video" | "file";
  width: number | null;
  height: number | null;
  /** A signed path, relative to the API's base URL */
  url: string;
  thumbnailUrl: string | null;
  urlExpiresAt: string;
};
export type Issue = {
  id: string;
  key: string;
  title: string;
  projectId: string;
  boardId: string;
  columnId: string;
  typeId: string;
  priority: Priority;
  assigneeId: string | null;
  reporterId: string;
  dueDate: string | null;
  parentId: string | null;
  labelIds: string[];
  createdAt: string;
  updatedAt: string;
  descriptionHtml: string;
  isWatching: boolean;
  parent: IssueSummary | null;
  subIssues: IssueSummary[];
  links: IssueLink[];
  attachments: Attachment[];
};
export type NewIssue = {
  id: string;
  projectId: string;
  title: string;
  boardId: string;
  columnId: string;
  typeId: string;
  priority: Priority;
  descriptionHtml?: string;
  assigneeId?: string | null;
  dueDate?: string | null;
  parentId?: string | null;
  labelIds?: string[];
};
export type IssueCounts = {
  items: {
    columnId: string;
    count: number;
  }[];
};
export type IssuePatch = {
  title?: string;
  boardId?: string;
  columnId?: string;
  typeId?: string;
  priority?: Priority;
  descriptionHtml?: string;
  assigneeId?: string | null;
  dueDate?: string | null;
  parentId?: string | null;
  labelIds?: string[];
};
export type NewIssueLink = {
  id: string;
  toIssueId: string;
  relation: LinkRelation;
};
export type Reaction = {
  emoji: string;
  userIds: string[];
};
export type Comment = {
  id: string;
  issueId: string;
  parentCommentId: string | null;
  authorId: string;
  bodyHtml: string;
  editedAt: string | null;
  deleted: boolean;
  createdAt: string;
  attachments: Attachment[];
  reactions: Reaction[];
};
export type CommentPage = {
  items: Comment[];
  nextCursor: string | null;
};
export type NewComment = {
  id: string;
  parentCommentId?: string | null;
  bodyHtml: string;
  attachmentIds?: string[];
};
export type CommentPatch = {
  bodyHtml: string;
  attachmentIds?: string[];
};
export type TimeEntry = {
  id: string;
  projectId: string;
  projectKey: string;
  projectName: string;
  date: string;
  minutes: number;
  note: string | null;
  createdAt: string;
};
export type TimeEntryList = {
  items: TimeEntry[];
};
export type NewTimeEntry = {
  projectId: string;
  date: string;
  minutes: number;
  note?: string | null;
  id: string;
};
export type TimeEntryPatch = {
  projectId?: string;
  date?: string;
  minutes?: number;
  note?: string | null;
};
export type NotificationEvent =
  "assigned" | "status_changed" | "commented" | "mentioned" | "due_changed";
export type Notification = {
  id: string;
  event: NotificationEvent;
  issueId: string;
  issueKey: string;
  issueTitle: string;
  commentId: string | null;
  actor: UserSummary;
  /** The new status name, the new due date, or the new assignee's name if that is not the recipient */
  detail: string | null;
  readAt: string | null;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
  unreadCount: number;
};
export type UnreadCount = {
  unreadCount: number;
};
export type NotificationPrefs = {
  assigned: boolean;
  status_changed: boolean;
  commented: boolean;
  mentioned: boolean;
  due_changed: boolean;
};
export type NotificationPrefsPatch = {
  assigned?: boolean;
  status_changed?: boolean;
  commented?: boolean;
  mentioned?: boolean;
  due_changed?: boolean;
};
export type IssueEvent = {
  issueId: string;
  projectId: string;
};
export type CommentEvent = {
  issueId: string;
  commentId: string;
};
export type NotificationNewEvent = {
  notificationId: string;
  issueId: string;
};
export type NotificationReadEvent = {};
export type RealtimeEvent =
  | {
      name: "issue:updated";
      payload: IssueEvent;
    }
  | {
      name: "board:moved";
      payload: IssueEvent;
    }
  | {
      name: "comment:created";
      payload: CommentEvent;
    }
  | {
      name: "comment:updated";
      payload: CommentEvent;
    }
  | {
      name: "notification:new";
      payload: NotificationNewEvent;
    }
  | {
      name: "notification:read";
      payload: NotificationReadEvent;
    };
