import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'attempts',
  'answers',
  'media',
  'auth',
  'signInOptions',
  'account',
  'classes',
  'entitlement',
  'classPreviews',
  'classChanges',
  'sounds',
  'health',
  'lessons',
  'license',
  'mediaTokens',
  'progress',
  'practice',
  'scenarios',
  'staffInvitation',
  'videos',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAttempts: build.query<ListAttemptsApiResponse, ListAttemptsApiArg>({
        query: (queryArg) => ({
          url: `/attempts`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['attempts'],
      }),
      submitAttempt: build.mutation<SubmitAttemptApiResponse, SubmitAttemptApiArg>({
        query: (queryArg) => ({
          url: `/attempts`,
          method: 'POST',
          body: queryArg.submitAttemptRequest,
        }),
        invalidatesTags: ['attempts'],
      }),
      startAttempt: build.mutation<StartAttemptApiResponse, StartAttemptApiArg>({
        query: (queryArg) => ({
          url: `/attempts/start`,
          method: 'POST',
          body: queryArg.startAttemptRequest,
        }),
        invalidatesTags: ['attempts'],
      }),
      getAttempt: build.query<GetAttemptApiResponse, GetAttemptApiArg>({
        query: (queryArg) => ({
          url: `/attempts/${encodeURIComponent(String(queryArg.attemptId))}`,
        }),
        providesTags: ['attempts'],
      }),
      saveAnswer: build.mutation<SaveAnswerApiResponse, SaveAnswerApiArg>({
        query: (queryArg) => ({
          url: `/attempts/${encodeURIComponent(String(queryArg.attemptId))}/answers`,
          method: 'PUT',
          body: queryArg.answer,
        }),
        invalidatesTags: ['answers'],
      }),
      getAttemptAudio: build.query<GetAttemptAudioApiResponse, GetAttemptAudioApiArg>({
        query: (queryArg) => ({
          url: `/attempts/${encodeURIComponent(String(queryArg.attemptId))}/blocks/${encodeURIComponent(String(queryArg.blockIndex))}/clips/${encodeURIComponent(String(queryArg.clipIndex))}/audio.wav`,
        }),
        providesTags: ['media'],
      }),
      getAttemptUpload: build.query<GetAttemptUploadApiResponse, GetAttemptUploadApiArg>({
        query: (queryArg) => ({
          url: `/attempts/${encodeURIComponent(String(queryArg.attemptId))}/blocks/${encodeURIComponent(String(queryArg.blockIndex))}/upload/${encodeURIComponent(String(queryArg.fileName))}`,
        }),
        providesTags: ['media'],
      }),
      finishFederatedLogin: build.mutation<
        FinishFederatedLoginApiResponse,
        FinishFederatedLoginApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/federated/finish`,
          method: 'POST',
          body: queryArg.finishFederatedLoginRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      startFederatedLogin: build.mutation<
        StartFederatedLoginApiResponse,
        StartFederatedLoginApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/federated/start`,
          method: 'POST',
          body: queryArg.startFederatedLoginRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getSignInOptions: build.query<GetSignInOptionsApiResponse, GetSignInOptionsApiArg>({
        query: () => ({ url: `/auth/options` }),
        providesTags: ['signInOptions'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset-codes`,
          method: 'POST',
          body: queryArg.resetCodeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/reset-password`,
          method: 'POST',
          body: queryArg.resetPasswordRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/signin`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify-email`,
          method: 'POST',
          body: queryArg.verifyEmailRequest,
        }),
        invalidatesTags: ['account'],
      }),
      listClasses: build.query<ListClassesApiResponse, ListClassesApiArg>({
        query: () => ({ url: `/classes` }),
        providesTags: ['classes'],
      }),
      createClass: build.mutation<CreateClassApiResponse, CreateClassApiArg>({
        query: (queryArg) => ({
          url: `/classes`,
          method: 'POST',
          body: queryArg.classNameRequest,
        }),
        invalidatesTags: ['classes'],
      }),
      joinClass: build.mutation<JoinClassApiResponse, JoinClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/join`,
          method: 'POST',
          body: queryArg.joinRequest,
        }),
        invalidatesTags: ['entitlement'],
      }),
      previewClass: build.mutation<PreviewClassApiResponse, PreviewClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/preview`,
          method: 'POST',
          body: queryArg.joinRequest,
        }),
        invalidatesTags: ['classPreviews'],
      }),
      getClass: build.query<GetClassApiResponse, GetClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
        }),
        providesTags: ['classes'],
      }),
      renameClass: build.mutation<RenameClassApiResponse, RenameClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
          method: 'PATCH',
          body: queryArg.classNameRequest,
        }),
        invalidatesTags: ['classes'],
      }),
      archiveClass: build.mutation<ArchiveClassApiResponse, ArchiveClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/archive`,
          method: 'PUT',
        }),
        invalidatesTags: ['classes'],
      }),
      restoreClass: build.mutation<RestoreClassApiResponse, RestoreClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/archive`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classes'],
      }),
      listAssignments: build.query<ListAssignmentsApiResponse, ListAssignmentsApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/assignments`,
        }),
        providesTags: ['classes'],
      }),
      createAssignment: build.mutation<CreateAssignmentApiResponse, CreateAssignmentApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/assignments`,
          method: 'POST',
          body: queryArg.createAssignmentRequest,
        }),
        invalidatesTags: ['classes'],
      }),
      updateAssignment: build.mutation<UpdateAssignmentApiResponse, UpdateAssignmentApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/assignments/${encodeURIComponent(String(queryArg.assignmentId))}`,
          method: 'PATCH',
          body: queryArg.updateAssignmentRequest,
        }),
        invalidatesTags: ['classes'],
      }),
      listAccommodations: build.query<ListAccommodationsApiResponse, ListAccommodationsApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/assignments/${encodeURIComponent(String(queryArg.assignmentId))}/accommodations`,
        }),
        providesTags: ['classes'],
      }),
      setAccommodation: build.mutation<SetAccommodationApiResponse, SetAccommodationApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/assignments/${encodeURIComponent(String(queryArg.assignmentId))}/accommodations/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
          body: queryArg.accommodationRequest,
        }),
        invalidatesTags: ['classes'],
      }),
      removeAccommodation: build.mutation<
        RemoveAccommodationApiResponse,
        RemoveAccommodationApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/assignments/${encodeURIComponent(String(queryArg.assignmentId))}/accommodations/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classes'],
      }),
      listQuestionStatistics: build.query<
        ListQuestionStatisticsApiResponse,
        ListQuestionStatisticsApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/assignments/${encodeURIComponent(String(queryArg.assignmentId))}/questions`,
          params: {
            groupName: queryArg.groupName,
          },
        }),
        providesTags: ['classes'],
      }),
      getAttemptReview: build.query<GetAttemptReviewApiResponse, GetAttemptReviewApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/attempts/${encodeURIComponent(String(queryArg.attemptId))}`,
        }),
        providesTags: ['classes'],
      }),
      acceptAttempt: build.mutation<AcceptAttemptApiResponse, AcceptAttemptApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/attempts/${encodeURIComponent(String(queryArg.attemptId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
      watchClass: build.query<WatchClassApiResponse, WatchClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/changes`,
        }),
        providesTags: ['classChanges'],
      }),
      importRoster: build.mutation<ImportRosterApiResponse, ImportRosterApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/invitations`,
          method: 'POST',
          body: queryArg.importRosterRequest,
        }),
        invalidatesTags: ['classes'],
      }),
      cancelClassInvitation: build.mutation<
        CancelClassInvitationApiResponse,
        CancelClassInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classes'],
      }),
      resendClassInvitation: build.mutation<
        ResendClassInvitationApiResponse,
        ResendClassInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/invitations/${encodeURIComponent(String(queryArg.invitationId))}/resend`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
      regenerateJoinCode: build.mutation<RegenerateJoinCodeApiResponse, RegenerateJoinCodeApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/join-code`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
      setClassJoining: build.mutation<SetClassJoiningApiResponse, SetClassJoiningApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/joining`,
          method: 'PUT',
          body: queryArg.joiningRequest,
        }),
        invalidatesTags: ['classes'],
      }),
      getClassProgress: build.query<GetClassProgressApiResponse, GetClassProgressApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/progress`,
        }),
        providesTags: ['classes'],
      }),
      getRoster: build.query<GetRosterApiResponse, GetRosterApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/roster`,
        }),
        providesTags: ['classes'],
      }),
      updateStudent: build.mutation<UpdateStudentApiResponse, UpdateStudentApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/students/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
          body: queryArg.studentDetails,
        }),
        invalidatesTags: ['classes'],
      }),
      removeStudent: build.mutation<RemoveStudentApiResponse, RemoveStudentApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/students/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classes'],
      }),
      listStudentAttempts: build.query<ListStudentAttemptsApiResponse, ListStudentAttemptsApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/students/${encodeURIComponent(String(queryArg.userId))}/attempts`,
        }),
        providesTags: ['classes'],
      }),
      getDiagramImage: build.query<GetDiagramImageApiResponse, GetDiagramImageApiArg>({
        query: (queryArg) => ({
          url: `/diagrams/${encodeURIComponent(String(queryArg.diagram))}/image.svg`,
        }),
        providesTags: ['sounds'],
      }),
      getEchoLoopVideo: build.query<GetEchoLoopVideoApiResponse, GetEchoLoopVideoApiArg>({
        query: (queryArg) => ({
          url: `/echo-loops/${encodeURIComponent(String(queryArg.loopId))}/video.mp4`,
        }),
        providesTags: ['sounds'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getPatientAudio: build.query<GetPatientAudioApiResponse, GetPatientAudioApiArg>({
        query: (queryArg) => ({
          url: `/lesson-versions/${encodeURIComponent(String(queryArg.versionId))}/patient/audio.wav`,
          params: {
            siteId: queryArg.siteId,
            category: queryArg.category,
            chestpiece: queryArg.chestpiece,
          },
        }),
        providesTags: ['media'],
      }),
      getPatientWaveform: build.query<GetPatientWaveformApiResponse, GetPatientWaveformApiArg>({
        query: (queryArg) => ({
          url: `/lesson-versions/${encodeURIComponent(String(queryArg.versionId))}/patient/waveform.json`,
          params: {
            siteId: queryArg.siteId,
            category: queryArg.category,
            chestpiece: queryArg.chestpiece,
          },
        }),
        providesTags: ['media'],
      }),
      listLessons: build.query<ListLessonsApiResponse, ListLessonsApiArg>({
        query: () => ({ url: `/lessons` }),
        providesTags: ['lessons'],
      }),
      getLesson: build.query<GetLessonApiResponse, GetLessonApiArg>({
        query: (queryArg) => ({
          url: `/lessons/${encodeURIComponent(String(queryArg.lessonId))}`,
        }),
        providesTags: ['lessons'],
      }),
      copyLesson: build.mutation<CopyLessonApiResponse, CopyLessonApiArg>({
        query: (queryArg) => ({
          url: `/lessons/${encodeURIComponent(String(queryArg.lessonId))}/copies`,
          method: 'POST',
        }),
        invalidatesTags: ['lessons'],
      }),
      getLicenseOverview: build.query<GetLicenseOverviewApiResponse, GetLicenseOverviewApiArg>({
        query: () => ({ url: `/license` }),
        providesTags: ['license'],
      }),
      regenerateLicenseCode: build.mutation<
        RegenerateLicenseCodeApiResponse,
        RegenerateLicenseCodeApiArg
      >({
        query: () => ({ url: `/license/code`, method: 'POST' }),
        invalidatesTags: ['license'],
      }),
      removeEducator: build.mutation<RemoveEducatorApiResponse, RemoveEducatorApiArg>({
        query: (queryArg) => ({
          url: `/license/educators/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['license'],
      }),
      inviteEducator: build.mutation<InviteEducatorApiResponse, InviteEducatorApiArg>({
        query: (queryArg) => ({
          url: `/license/invitations`,
          method: 'POST',
          body: queryArg.inviteEducatorRequest,
        }),
        invalidatesTags: ['license'],
      }),
      withdrawStaffInvitation: build.mutation<
        WithdrawStaffInvitationApiResponse,
        WithdrawStaffInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/license/invitations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['license'],
      }),
      listSeatHolders: build.query<ListSeatHoldersApiResponse, ListSeatHoldersApiArg>({
        query: (queryArg) => ({
          url: `/license/seats`,
          params: {
            search: queryArg.search,
            pageIndex: queryArg.pageIndex,
          },
        }),
        providesTags: ['license'],
      }),
      freeSeat: build.mutation<FreeSeatApiResponse, FreeSeatApiArg>({
        query: (queryArg) => ({
          url: `/license/seats/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['license'],
      }),
      transferWork: build.mutation<TransferWorkApiResponse, TransferWorkApiArg>({
        query: (queryArg) => ({
          url: `/license/transfers`,
          method: 'POST',
          body: queryArg.transferWorkRequest,
        }),
        invalidatesTags: ['license'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['account'],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.updateMeRequest,
        }),
        invalidatesTags: ['account'],
      }),
      listMyAssignments: build.query<ListMyAssignmentsApiResponse, ListMyAssignmentsApiArg>({
        query: () => ({ url: `/me/assignments` }),
        providesTags: ['attempts'],
      }),
      getEntitlement: build.query<GetEntitlementApiResponse, GetEntitlementApiArg>({
        query: () => ({ url: `/me/entitlement` }),
        providesTags: ['entitlement'],
      }),
      listOwnLessons: build.query<ListOwnLessonsApiResponse, ListOwnLessonsApiArg>({
        query: () => ({ url: `/me/lessons` }),
        providesTags: ['lessons'],
      }),
      getOwnLesson: build.query<GetOwnLessonApiResponse, GetOwnLessonApiArg>({
        query: (queryArg) => ({
          url: `/me/lessons/${encodeURIComponent(String(queryArg.lessonId))}`,
        }),
        providesTags: ['lessons'],
      }),
      saveOwnLesson: build.mutation<SaveOwnLessonApiResponse, SaveOwnLessonApiArg>({
        query: (queryArg) => ({
          url: `/me/lessons/${encodeURIComponent(String(queryArg.lessonId))}`,
          method: 'PUT',
          body: queryArg.saveLessonRequest,
        }),
        invalidatesTags: ['lessons'],
      }),
      removeOwnLesson: build.mutation<RemoveOwnLessonApiResponse, RemoveOwnLessonApiArg>({
        query: (queryArg) => ({
          url: `/me/lessons/${encodeURIComponent(String(queryArg.lessonId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['lessons'],
      }),
      publishOwnLesson: build.mutation<PublishOwnLessonApiResponse, PublishOwnLessonApiArg>({
        query: (queryArg) => ({
          url: `/me/lessons/${encodeURIComponent(String(queryArg.lessonId))}/publish`,
          method: 'POST',
          body: queryArg.publishLessonRequest,
        }),
        invalidatesTags: ['lessons'],
      }),
      restoreOwnLesson: build.mutation<RestoreOwnLessonApiResponse, RestoreOwnLessonApiArg>({
        query: (queryArg) => ({
          url: `/me/lessons/${encodeURIComponent(String(queryArg.lessonId))}/restore`,
          method: 'POST',
        }),
        invalidatesTags: ['lessons'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/me/password`,
          method: 'PUT',
          body: queryArg.changePasswordRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      listMyStaffInvitations: build.query<
        ListMyStaffInvitationsApiResponse,
        ListMyStaffInvitationsApiArg
      >({
        query: () => ({ url: `/me/staff-invitations` }),
        providesTags: ['account'],
      }),
      resendVerificationMail: build.mutation<
        ResendVerificationMailApiResponse,
        ResendVerificationMailApiArg
      >({
        query: () => ({ url: `/me/verification-mail`, method: 'POST' }),
        invalidatesTags: ['account'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.uploadForm,
        }),
        invalidatesTags: ['media'],
      }),
      createMediaToken: build.mutation<CreateMediaTokenApiResponse, CreateMediaTokenApiArg>({
        query: () => ({ url: `/media-tokens`, method: 'POST' }),
        invalidatesTags: ['mediaTokens'],
      }),
      getUpload: build.query<GetUploadApiResponse, GetUploadApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.fileName))}`,
        }),
        providesTags: ['media'],
      }),
      createPlacement: build.mutation<CreatePlacementApiResponse, CreatePlacementApiArg>({
        query: (queryArg) => ({
          url: `/placements`,
          method: 'POST',
          body: queryArg.placementRequest,
        }),
        invalidatesTags: ['progress'],
      }),
      createPracticeAnswer: build.mutation<
        CreatePracticeAnswerApiResponse,
        CreatePracticeAnswerApiArg
      >({
        query: (queryArg) => ({
          url: `/practice/answers`,
          method: 'POST',
          body: queryArg.identification,
        }),
        invalidatesTags: ['progress'],
      }),
      getPracticeDrill: build.query<GetPracticeDrillApiResponse, GetPracticeDrillApiArg>({
        query: (queryArg) => ({
          url: `/practice/drill`,
          params: {
            soundId: queryArg.soundId,
            otherSoundId: queryArg.otherSoundId,
          },
        }),
        providesTags: ['practice'],
      }),
      getPracticeRound: build.query<GetPracticeRoundApiResponse, GetPracticeRoundApiArg>({
        query: () => ({ url: `/practice/round` }),
        providesTags: ['practice'],
      }),
      getProgressSummary: build.query<GetProgressSummaryApiResponse, GetProgressSummaryApiArg>({
        query: () => ({ url: `/progress` }),
        providesTags: ['progress'],
      }),
      completeItem: build.mutation<CompleteItemApiResponse, CompleteItemApiArg>({
        query: (queryArg) => ({
          url: `/progress`,
          method: 'PUT',
          body: queryArg.progressItem,
        }),
        invalidatesTags: ['progress'],
      }),
      listCompletedItems: build.query<ListCompletedItemsApiResponse, ListCompletedItemsApiArg>({
        query: () => ({ url: `/progress/items` }),
        providesTags: ['progress'],
      }),
      listScenarios: build.query<ListScenariosApiResponse, ListScenariosApiArg>({
        query: () => ({ url: `/scenarios` }),
        providesTags: ['scenarios'],
      }),
      createScenario: build.mutation<CreateScenarioApiResponse, CreateScenarioApiArg>({
        query: (queryArg) => ({
          url: `/scenarios`,
          method: 'POST',
          body: queryArg.scenarioRequest,
        }),
        invalidatesTags: ['scenarios'],
      }),
      updateScenario: build.mutation<UpdateScenarioApiResponse, UpdateScenarioApiArg>({
        query: (queryArg) => ({
          url: `/scenarios/${encodeURIComponent(String(queryArg.scenarioId))}`,
          method: 'PUT',
          body: queryArg.scenarioRequest,
        }),
        invalidatesTags: ['scenarios'],
      }),
      deleteScenario: build.mutation<DeleteScenarioApiResponse, DeleteScenarioApiArg>({
        query: (queryArg) => ({
          url: `/scenarios/${encodeURIComponent(String(queryArg.scenarioId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['scenarios'],
      }),
      redeemLicenseCode: build.mutation<RedeemLicenseCodeApiResponse, RedeemLicenseCodeApiArg>({
        query: (queryArg) => ({
          url: `/seats`,
          method: 'POST',
          body: queryArg.redeemLicenseCodeRequest,
        }),
        invalidatesTags: ['entitlement'],
      }),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: () => ({ url: `/sites` }),
        providesTags: ['sounds'],
      }),
      listSounds: build.query<ListSoundsApiResponse, ListSoundsApiArg>({
        query: () => ({ url: `/sounds` }),
        providesTags: ['sounds'],
      }),
      getSoundAudio: build.query<GetSoundAudioApiResponse, GetSoundAudioApiArg>({
        query: (queryArg) => ({
          url: `/sounds/${encodeURIComponent(String(queryArg.soundId))}/audio.wav`,
          params: {
            siteId: queryArg.siteId,
            chestpiece: queryArg.chestpiece,
            maneuver: queryArg.maneuver,
            heartRate: queryArg.heartRate,
            respRate: queryArg.respRate,
            seed: queryArg.seed,
          },
        }),
        providesTags: ['sounds'],
      }),
      getSoundWaveform: build.query<GetSoundWaveformApiResponse, GetSoundWaveformApiArg>({
        query: (queryArg) => ({
          url: `/sounds/${encodeURIComponent(String(queryArg.soundId))}/waveform.json`,
          params: {
            siteId: queryArg.siteId,
            chestpiece: queryArg.chestpiece,
            maneuver: queryArg.maneuver,
            heartRate: queryArg.heartRate,
            respRate: queryArg.respRate,
            seed: queryArg.seed,
          },
        }),
        providesTags: ['sounds'],
      }),
      getStaffInvitation: build.query<GetStaffInvitationApiResponse, GetStaffInvitationApiArg>({
        query: (queryArg) => ({
          url: `/staff-invitations`,
          params: {
            token: queryArg.token,
          },
        }),
        providesTags: ['staffInvitation'],
      }),
      acceptStaffInvitation: build.mutation<
        AcceptStaffInvitationApiResponse,
        AcceptStaffInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-invitations/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: 'POST',
          body: queryArg.acceptStaffInvitationRequest,
        }),
        invalidatesTags: ['account'],
      }),
      createSubscription: build.mutation<CreateSubscriptionApiResponse, CreateSubscriptionApiArg>({
        query: (queryArg) => ({
          url: `/subscriptions`,
          method: 'POST',
          body: queryArg.subscriptionRequest,
        }),
        invalidatesTags: ['entitlement'],
      }),
      listVideos: build.query<ListVideosApiResponse, ListVideosApiArg>({
        query: () => ({ url: `/videos` }),
        providesTags: ['videos'],
      }),
      getVideoPoster: build.query<GetVideoPosterApiResponse, GetVideoPosterApiArg>({
        query: (queryArg) => ({
          url: `/videos/${encodeURIComponent(String(queryArg.videoId))}/poster.jpg`,
        }),
        providesTags: ['videos'],
      }),
      getVideoFile: build.query<GetVideoFileApiResponse, GetVideoFileApiArg>({
        query: (queryArg) => ({
          url: `/videos/${encodeURIComponent(String(queryArg.videoId))}/video.mp4`,
        }),
        providesTags: ['videos'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListAttemptsApiResponse = /** status 200 undefined */ AttemptPage;
export type ListAttemptsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type SubmitAttemptApiResponse = /** status 200 undefined */ Attempt;
export type SubmitAttemptApiArg = {
  submitAttemptRequest: SubmitAttemptRequest;
};
export type StartAttemptApiResponse = /** status 200 undefined */ AttemptDetail;
export type StartAttemptApiArg = {
  startAttemptRequest: StartAttemptRequest;
};
export type GetAttemptApiResponse = /** status 200 undefined */ AttemptDetail;
export type GetAttemptApiArg = {
  attemptId: string;
};
export type SaveAnswerApiResponse = unknown;
export type SaveAnswerApiArg = {
  attemptId: string;
  answer: Answer;
};
export type GetAttemptAudioApiResponse = /** status 200 undefined */ Blob;
export type GetAttemptAudioApiArg = {
  attemptId: string;
  blockIndex: number;
  clipIndex: number;
};
export type GetAttemptUploadApiResponse = /** status 200 undefined */ Blob;
export type GetAttemptUploadApiArg = {
  attemptId: string;
  blockIndex: number;
  /** Ignored. It gives players the file's extension */
  fileName: string;
};
export type FinishFederatedLoginApiResponse = /** status 200 undefined */ Session;
export type FinishFederatedLoginApiArg = {
  finishFederatedLoginRequest: FinishFederatedLoginRequest;
};
export type StartFederatedLoginApiResponse = /** status 200 undefined */ FederatedLogin;
export type StartFederatedLoginApiArg = {
  startFederatedLoginRequest: StartFederatedLoginRequest;
};
export type GetSignInOptionsApiResponse = /** status 200 undefined */ SignInOptions;
export type GetSignInOptionsApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  resetCodeRequest: ResetCodeRequest;
};
export type ResetPasswordApiResponse = /** status 200 undefined */ Session;
export type ResetPasswordApiArg = {
  resetPasswordRequest: ResetPasswordRequest;
};
export type SignInApiResponse = /** status 200 undefined */ Session;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignUpApiResponse = /** status 200 undefined */ Session;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type VerifyEmailApiResponse = unknown;
export type VerifyEmailApiArg = {
  verifyEmailRequest: VerifyEmailRequest;
};
export type ListClassesApiResponse = /** status 200 undefined */ Class[];
export type ListClassesApiArg = void;
export type CreateClassApiResponse = /** status 200 undefined */ Class;
export type CreateClassApiArg = {
  classNameRequest: ClassNameRequest;
};
export type JoinClassApiResponse = /** status 200 undefined */ JoinableClass;
export type JoinClassApiArg = {
  joinRequest: JoinRequest;
};
export type PreviewClassApiResponse = /** status 200 undefined */ JoinableClass;
export type PreviewClassApiArg = {
  joinRequest: JoinRequest;
};
export type GetClassApiResponse = /** status 200 undefined */ Class;
export type GetClassApiArg = {
  classId: string;
};
export type RenameClassApiResponse = /** status 200 undefined */ Class;
export type RenameClassApiArg = {
  classId: string;
  classNameRequest: ClassNameRequest;
};
export type ArchiveClassApiResponse = unknown;
export type ArchiveClassApiArg = {
  classId: string;
};
export type RestoreClassApiResponse = unknown;
export type RestoreClassApiArg = {
  classId: string;
};
export type ListAssignmentsApiResponse = /** status 200 undefined */ Assignment[];
export type ListAssignmentsApiArg = {
  classId: string;
};
export type CreateAssignmentApiResponse = /** status 200 undefined */ Assignment;
export type CreateAssignmentApiArg = {
  classId: string;
  createAssignmentRequest: CreateAssignmentRequest;
};
export type UpdateAssignmentApiResponse = /** status 200 undefined */ Assignment;
export type UpdateAssignmentApiArg = {
  classId: string;
  assignmentId: string;
  updateAssignmentRequest: UpdateAssignmentRequest;
};
export type ListAccommodationsApiResponse = /** status 200 undefined */ Accommodation[];
export type ListAccommodationsApiArg = {
  classId: string;
  assignmentId: string;
};
export type SetAccommodationApiResponse = unknown;
export type SetAccommodationApiArg = {
  classId: string;
  assignmentId: string;
  userId: string;
  accommodationRequest: AccommodationRequest;
};
export type RemoveAccommodationApiResponse = unknown;
export type RemoveAccommodationApiArg = {
  classId: string;
  assignmentId: string;
  userId: string;
};
export type ListQuestionStatisticsApiResponse = /** status 200 undefined */ QuestionStatistics[];
export type ListQuestionStatisticsApiArg = {
  classId: string;
  assignmentId: string;
  /** Counts only the students of this group. */
  groupName?: string;
};
export type GetAttemptReviewApiResponse = /** status 200 undefined */ AttemptReview;
export type GetAttemptReviewApiArg = {
  classId: string;
  attemptId: string;
};
export type AcceptAttemptApiResponse = unknown;
export type AcceptAttemptApiArg = {
  classId: string;
  attemptId: string;
};
export type WatchClassApiResponse = unknown;
export type WatchClassApiArg = {
  classId: string;
};
export type ImportRosterApiResponse = /** status 200 undefined */ RosterImport;
export type ImportRosterApiArg = {
  classId: string;
  importRosterRequest: ImportRosterRequest;
};
export type CancelClassInvitationApiResponse = unknown;
export type CancelClassInvitationApiArg = {
  classId: string;
  invitationId: string;
};
export type ResendClassInvitationApiResponse = unknown;
export type ResendClassInvitationApiArg = {
  classId: string;
  invitationId: string;
};
export type RegenerateJoinCodeApiResponse = /** status 200 undefined */ Class;
export type RegenerateJoinCodeApiArg = {
  classId: string;
};
export type SetClassJoiningApiResponse = /** status 200 undefined */ Class;
export type SetClassJoiningApiArg = {
  classId: string;
  joiningRequest: JoiningRequest;
};
export type GetClassProgressApiResponse = /** status 200 undefined */ ClassProgress;
export type GetClassProgressApiArg = {
  classId: string;
};
export type GetRosterApiResponse = /** status 200 undefined */ RosterEntry[];
export type GetRosterApiArg = {
  classId: string;
};
export type UpdateStudentApiResponse = unknown;
export type UpdateStudentApiArg = {
  classId: string;
  userId: string;
  studentDetails: StudentDetails;
};
export type RemoveStudentApiResponse = unknown;
export type RemoveStudentApiArg = {
  classId: string;
  userId: string;
};
export type ListStudentAttemptsApiResponse = /** status 200 undefined */ ClassAttempt[];
export type ListStudentAttemptsApiArg = {
  classId: string;
  userId: string;
};
export type GetDiagramImageApiResponse = /** status 200 undefined */ Blob;
export type GetDiagramImageApiArg = {
  diagram: Diagram;
};
export type GetEchoLoopVideoApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type GetEchoLoopVideoApiArg = {
  loopId: string;
};
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetPatientAudioApiResponse = /** status 200 undefined */ Blob;
export type GetPatientAudioApiArg = {
  versionId: string;
  siteId: string;
  /** The body system that is examined, for a site that serves two. */
  category?: Category;
  chestpiece?: Chestpiece;
};
export type GetPatientWaveformApiResponse = /** status 200 undefined */ Waveform;
export type GetPatientWaveformApiArg = {
  versionId: string;
  siteId: string;
  /** The body system that is examined, for a site that serves two. */
  category?: Category;
  chestpiece?: Chestpiece;
};
export type ListLessonsApiResponse = /** status 200 undefined */ LessonSummary[];
export type ListLessonsApiArg = void;
export type GetLessonApiResponse = /** status 200 undefined */ Lesson;
export type GetLessonApiArg = {
  lessonId: string;
};
export type CopyLessonApiResponse = /** status 200 undefined */ OwnLesson;
export type CopyLessonApiArg = {
  lessonId: string;
};
export type GetLicenseOverviewApiResponse = /** status 200 undefined */ LicenseOverview;
export type GetLicenseOverviewApiArg = void;
export type RegenerateLicenseCodeApiResponse = unknown;
export type RegenerateLicenseCodeApiArg = void;
export type RemoveEducatorApiResponse = unknown;
export type RemoveEducatorApiArg = {
  userId: string;
};
export type InviteEducatorApiResponse = unknown;
export type InviteEducatorApiArg = {
  inviteEducatorRequest: InviteEducatorRequest;
};
export type WithdrawStaffInvitationApiResponse = unknown;
export type WithdrawStaffInvitationApiArg = {
  id: string;
};
export type ListSeatHoldersApiResponse = /** status 200 undefined */ SeatHolderPage;
export type ListSeatHoldersApiArg = {
  /** Part of a name or an email address. */
  search?: string;
  pageIndex?: number;
};
export type FreeSeatApiResponse = unknown;
export type FreeSeatApiArg = {
  userId: string;
};
export type TransferWorkApiResponse = unknown;
export type TransferWorkApiArg = {
  transferWorkRequest: TransferWorkRequest;
};
export type GetMeApiResponse = /** status 200 undefined */ User;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 undefined */ User;
export type UpdateMeApiArg = {
  updateMeRequest: UpdateMeRequest;
};
export type ListMyAssignmentsApiResponse = /** status 200 undefined */ StudentAssignment[];
export type ListMyAssignmentsApiArg = void;
export type GetEntitlementApiResponse = /** status 200 undefined */ Entitlement;
export type GetEntitlementApiArg = void;
export type ListOwnLessonsApiResponse = /** status 200 undefined */ OwnLessonSummary[];
export type ListOwnLessonsApiArg = void;
export type GetOwnLessonApiResponse = /** status 200 undefined */ OwnLesson;
export type GetOwnLessonApiArg = {
  lessonId: string;
};
export type SaveOwnLessonApiResponse = /** status 200 undefined */ OwnLesson;
export type SaveOwnLessonApiArg = {
  lessonId: string;
  saveLessonRequest: SaveLessonRequest;
};
export type RemoveOwnLessonApiResponse = unknown;
export type RemoveOwnLessonApiArg = {
  lessonId: string;
};
export type PublishOwnLessonApiResponse = /** status 200 undefined */ OwnLesson;
export type PublishOwnLessonApiArg = {
  lessonId: string;
  publishLessonRequest: PublishLessonRequest;
};
export type RestoreOwnLessonApiResponse = unknown;
export type RestoreOwnLessonApiArg = {
  lessonId: string;
};
export type ChangePasswordApiResponse = /** status 200 undefined */ Session;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type ListMyStaffInvitationsApiResponse = /** status 200 undefined */ StaffInvitation[];
export type ListMyStaffInvitationsApiArg = void;
export type ResendVerificationMailApiResponse = unknown;
export type ResendVerificationMailApiArg = void;
export type UploadMediaApiResponse = /** status 201 undefined */ MediaAsset;
export type UploadMediaApiArg = {
  uploadForm: UploadForm;
};
export type CreateMediaTokenApiResponse = /** status 200 undefined */ MediaToken;
export type CreateMediaTokenApiArg = void;
export type GetUploadApiResponse = /** status 200 undefined */ Blob;
export type GetUploadApiArg = {
  /** The asset's ID and extension */
  fileName: string;
};
export type CreatePlacementApiResponse = /** status 200 undefined */ PlacementResult;
export type CreatePlacementApiArg = {
  placementRequest: PlacementRequest;
};
export type CreatePracticeAnswerApiResponse = unknown;
export type CreatePracticeAnswerApiArg = {
  identification: Identification;
};
export type GetPracticeDrillApiResponse = /** status 200 undefined */ PracticeRound;
export type GetPracticeDrillApiArg = {
  soundId: string;
  otherSoundId: string;
};
export type GetPracticeRoundApiResponse = /** status 200 undefined */ PracticeRound;
export type GetPracticeRoundApiArg = void;
export type GetProgressSummaryApiResponse = /** status 200 undefined */ ProgressSummary;
export type GetProgressSummaryApiArg = void;
export type CompleteItemApiResponse = unknown;
export type CompleteItemApiArg = {
  progressItem: ProgressItem;
};
export type ListCompletedItemsApiResponse = /** status 200 undefined */ ProgressItem[];
export type ListCompletedItemsApiArg = void;
export type ListScenariosApiResponse = /** status 200 undefined */ Scenario[];
export type ListScenariosApiArg = void;
export type CreateScenarioApiResponse = /** status 200 undefined */ Scenario;
export type CreateScenarioApiArg = {
  scenarioRequest: ScenarioRequest;
};
export type UpdateScenarioApiResponse = /** status 200 undefined */ Scenario;
export type UpdateScenarioApiArg = {
  scenarioId: string;
  scenarioRequest: ScenarioRequest;
};
export type DeleteScenarioApiResponse = unknown;
export type DeleteScenarioApiArg = {
  scenarioId: string;
};
export type RedeemLicenseCodeApiResponse = /** status 200 undefined */ Entitlement;
export type RedeemLicenseCodeApiArg = {
  redeemLicenseCodeRequest: RedeemLicenseCodeRequest;
};
export type ListSitesApiResponse = /** status 200 undefined */ AuscultationSite[];
export type ListSitesApiArg = void;
export type ListSoundsApiResponse = /** status 200 undefined */ Sound[];
export type ListSoundsApiArg = void;
export type GetSoundAudioApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type GetSoundAudioApiArg = {
  soundId: string;
  /** Any site for a simulated sound; the site of one of its clips for a recording. */
  siteId?: string;
  chestpiece?: Chestpiece;
  maneuver?: Maneuver;
  heartRate?: number;
  respRate?: number;
  /** Below 1,000,000. Each seed is another patient with the same finding. */
  seed?: number;
};
export type GetSoundWaveformApiResponse = /** status 200 undefined */ Waveform;
export type GetSoundWaveformApiArg = {
  soundId: string;
  /** Any site for a simulated sound; the site of one of its clips for a recording. */
  siteId?: string;
  chestpiece?: Chestpiece;
  maneuver?: Maneuver;
  heartRate?: number;
  respRate?: number;
  /** Below 1,000,000. Each seed is another patient with the same finding. */
  seed?: number;
};
export type GetStaffInvitationApiResponse = /** status 200 undefined */ StaffInvitation;
export type GetStaffInvitationApiArg = {
  token: string;
};
export type AcceptStaffInvitationApiResponse = /** status 200 undefined */ User;
export type AcceptStaffInvitationApiArg = {
  id: string;
  acceptStaffInvitationRequest: AcceptStaffInvitationRequest;
};
export type CreateSubscriptionApiResponse = /** status 200 undefined */ Entitlement;
export type CreateSubscriptionApiArg = {
  subscriptionRequest: SubscriptionRequest;
};
export type ListVideosApiResponse = /** status 200 undefined */ Video[];
export type ListVideosApiArg = void;
export type GetVideoPosterApiResponse = /** status 200 undefined */ Blob;
export type GetVideoPosterApiArg = {
  videoId: string;
};
export type GetVideoFileApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type GetVideoFileApiArg = {
  videoId: string;
};
export type LessonType = 'lesson' | 'quiz' | 'case' | 'assessment';
export type AttemptStatus = 'in_progress' | 'submitted' | 'expired';
export type Attempt = {
  assignmentId: string | null;
  /** The assignment's due time for this student. */
  dueAt: string | null;
  /** Answers arrived after the attempt had ended. They count only if the educator accepts them. */
  hasLateAnswers: boolean;
  id: string;
  lessonId: string;
  lessonTitle: string;
  lessonType: LessonType;
  lessonVersionId: string;
  passMark: number;
  /** When the submission reached the server. */
  receivedAt: string | null;
  score: number | null;
  startedAt: string;
  status: AttemptStatus;
  submittedAt: string | null;
  userId: string;
};
export type AttemptPage = {
  items: Attempt[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  fieldErrors?: {
    [key: string]: string;
  };
  message: string;
};
export type Answer = {
  blockId: string;
  selectedIndexes: number[];
  /** Grows with each change, so that a retried old answer never replaces a newer one. */
  sequence: number;
};
export type SubmitAttemptRequest = {
  answers: Answer[];
  assignmentId?: string | null;
  /** Generated by the app, or returned by the start. */
  id: string;
  lessonVersionId: string;
  startedAt: string;
  /** The device's time, corrected by the last known server offset. An assessment ignores it. */
  submittedAt: string;
};
export type Diagram = 'heart-section' | 'airways' | 'bowel' | 'artery-stenosis';
export type Anatomy = {
  caption: string;
  diagram: Diagram;
  structureIds: string[];
};
export type BlockKind = 'text' | 'sound' | 'image' | 'video' | 'question' | 'file';
export type AssessmentUpload = {
  mime: string;
  url: string;
};
export type QuestionType = 'single_choice' | 'multiple_choice' | 'identify_sound';
export type AssessmentQuestion = {
  choices: string[];
  prompt: string;
  type: QuestionType;
};
export type AssessmentBlock = {
  anatomy?: Anatomy;
  /** The block's library sounds. They have no waveform. */
  audioUrls: string[];
  body: string;
  heading: string;
  id: string;
  kind: BlockKind;
  media?: AssessmentUpload;
  question?: AssessmentQuestion;
  siteIds: string[];
};
export type Chestpiece = 'bell' | 'diaphragm';
export type Maneuver =
  | 'inspiration'
  | 'valsalva'
  | 'standing'
  | 'squatting'
  | 'handgrip'
  | 'left_lateral'
  | 'sitting_forward';
export type ClipReference = {
  chestpiece?: Chestpiece;
  heartRate?: number;
  maneuver?: Maneuver;
  respRate?: number;
  /** Each seed is another patient with the same finding. */
  seed?: number;
  siteId?: string;
  soundId: string;
};
export type LabeledClip = ClipReference & {
  /** Shown instead of the sound's title. */
  label?: string;
};
export type MediaReference = {
  id: string;
  mime: string;
  url: string;
};
export type Question = {
  /** The sound of each choice of an `identify_sound` question, or empty. */
  choiceSoundIds: string[];
  choices: string[];
  /** The sound that the learner hears. */
  clip?: ClipReference;
  correctIndexes: number[];
  explanation: string;
  prompt: string;
  type: QuestionType;
};
export type Block = {
  /** An image block's diagram. */
  anatomy?: Anatomy;
  /** Paragraphs, `- ` bullets and `**bold**`. */
  body: string;
  /** A sound block's clip, or two for a contrast pair. */
  clips: LabeledClip[];
  heading: string;
  /** Unique in its lesson. Content files omit it, and their loader numbers the blocks. */
  id: string;
  kind: BlockKind;
  /** An educator's upload: the block's content, or a question's audio. */
  media?: MediaReference;
  question?: Question;
  /** A video block's video in the library. */
  refId?: string;
  /** The sites that an image block marks on the manikin. */
  siteIds: string[];
};
export type Category = 'cardiac' | 'pulmonary' | 'bowel' | 'bruit';
export type PatientFinding = {
  siteIds: string[];
  soundId: string;
};
export type ManikinSex = 'male' | 'female';
export type Vitals = {
  /** In mmHg. */
  diastolic: number;
  heartRate: number;
  irregular: boolean;
  /** In percent, on room air. */
  oxygenSaturation: number;
  respRate: number;
  /** In mmHg. */
  systolic: number;
  /** In degrees Celsius. */
  temperature: number;
};
export type Patient = {
  /** With its unit, such as "7 weeks". */
  age: string;
  debrief: string;
  diagnosis: string;
  echoVideoId: string | null;
  findings: PatientFinding[];
  history: string;
  pediatric: boolean;
  /** The history in one line. */
  presentation: string;
  sex: ManikinSex;
  teachingPoint: string;
  videoId: string;
  vitals: Vitals;
};
export type LessonContent = {
  /** In the order in which they are shown. */
  blocks: Block[];
  category: Category | null;
  durationMin: number;
  nursingTrack: boolean;
  passMark: number;
  /** Only a curated case has one. */
  patient?: Patient;
  summary: string;
  /** Only an assessment has one. */
  timeLimitMin: number | null;
  title: string;
  type: LessonType;
};
export type PatientClip = {
  audioUrl: string;
  waveformUrl: string;
};
export type Lesson = LessonContent & {
  id: string;
  patientClip: PatientClip | null;
  versionId: string;
};
export type AttemptDetail = {
  answers: Answer[];
  /** Empty unless the attempt is an assessment in progress. */
  assessmentBlocks: AssessmentBlock[];
  attempt: Attempt;
  lesson: Lesson | null;
  /** The time left when the response was written. Null unless `assessmentBlocks` are sent. */
  remainingMs: number | null;
};
export type StartAttemptRequest = {
  /** Without it, the server chooses the lesson's open assignment, if there is one. */
  assignmentId?: string | null;
  /** Generated by the app. */
  id: string;
  lessonId: string;
};
export type Role = 'learner' | 'educator' | 'admin';
export type User = {
  createdAt: string;
  displayName: string;
  email: string;
  emailVerified: boolean;
  /** False for an account that has only a federated login. */
  hasPassword: boolean;
  id: string;
  institutionId: string | null;
  role: Role;
};
export type Session = {
  token: string;
  user: User;
};
export type FinishFederatedLoginRequest = {
  code: string;
  loginSecret: string;
};
export type FederatedLogin = {
  authorizationUrl: string;
  loginSecret: string;
  /** Receives the query `code` and `isNewAccount`, or `error`: `canceled`, `expired`,
    `email_unverified` or `failed`. */
  returnUrl: string;
};
export type AppPlatform = 'web' | 'native';
export type StartFederatedLoginRequest = {
  /** Selects one of two fixed return addresses. */
  platform: AppPlatform;
};
export type SignInOptions = {
  /** Null when the operator has configured no provider. */
  providerName: string | null;
};
export type ResetCodeRequest = {
  email: string;
};
export type ResetPasswordRequest = {
  code: string;
  email: string;
  password: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type SignUpRequest = {
  displayName: string;
  email: string;
  password: string;
};
export type VerifyEmailRequest = {
  token: string;
};
export type Class = {
  archived: boolean;
  educatorId: string;
  id: string;
  institutionId: string;
  joinCode: string;
  joinOpen: boolean;
  /** The link that the QR code holds. */
  joinUrl: string;
  /** Joining and premium content stop when the license ends. Results stay readable. */
  licenseEnded: boolean;
  name: string;
  nextDueAt: string | null;
  openAssignmentCount: number;
  studentCount: number;
};
export type ClassNameRequest = {
  name: string;
};
export type JoinableClass = {
  /** Whether the user was a member before this request. */
  alreadyMember: boolean;
  educatorName: string | null;
  id: string;
  institutionId: string;
  institutionName: string;
  /** The address that the request's `token` was mailed to. Null for a code. */
  invitedEmail: string | null;
  name: string;
};
export type JoinRequest = {
  /** Case, spaces and hyphens are ignored. */
  code?: string | null;
  token?: string | null;
};
export type Assignment = {
  archived: boolean;
  classId: string;
  dueAt: string;
  id: string;
  lessonId: string;
  lessonTitle: string;
  lessonType: LessonType;
  /** The lesson's published version, which the next three fields and `timeLimitMin` describe. */
  lessonVersionId: string;
  maxAttempts: number;
  opensAt: string;
  passMark: number;
  timeLimitMin: number | null;
};
export type CreateAssignmentRequest = {
  dueAt: string;
  /** A curated lesson, or a published one of the educator's own. */
  lessonId: string;
  maxAttempts: number;
  opensAt: string;
};
export type UpdateAssignmentRequest = {
  archived?: boolean | null;
  dueAt?: string | null;
  maxAttempts?: number | null;
  opensAt?: string | null;
};
export type Accommodation = {
  dueAt: string | null;
  extraAttempts: number;
  extraTimeMin: number;
  studentName: string;
  userId: string;
};
export type AccommodationRequest = {
  /** Later than the assignment's due time, or null to keep that. */
  dueAt?: string | null;
  extraAttempts: number;
  /** Extends both the time limit and the due time. */
  extraTimeMin: number;
};
export type WrongAnswer = {
  selectedIndexes: number[];
  studentCount: number;
};
export type QuestionStatistics = {
  commonestWrongAnswer: WrongAnswer | null;
  correctCount: number;
  /** The question's position, from 1. Null if the lesson has since changed or dropped it. */
  number: number | null;
  question: Question;
  /** The students who were asked, whether or not they answered. */
  studentCount: number;
};
export type ClassAttempt = Attempt & {
  arrivedLate: boolean;
};
export type ReviewedAnswer = {
  correct: boolean;
  selectedIndexes: number[];
};
export type ReviewedQuestion = {
  answer: ReviewedAnswer | null;
  lateAnswer: ReviewedAnswer | null;
  question: Question;
};
export type AttemptReview = {
  attempt: ClassAttempt;
  /** The attempt expired, or has late answers. */
  canAccept: boolean;
  /** From the lesson version that the attempt began on. */
  questions: ReviewedQuestion[];
  /** The score with the late answers counted. */
  scoreIfAccepted: number | null;
};
export type RosterImport = {
  /** Rows that were invited or had joined before. They get no mail. */
  existingCount: number;
  invitedCount: number;
  /** Rows of removed students, which are not invited without `reinviteRemoved`. */
  removedEmails: string[];
};
export type StudentDetails = {
  groupName?: string | null;
  /** The institution's own ID of the student. */
  studentId?: string | null;
};
export type RosterRow = StudentDetails & {
  email: string;
  /** Can be empty. */
  name: string;
};
export type ImportRosterRequest = {
  /** Whether the rows of removed students are invited too. */
  reinviteRemoved?: boolean;
  rows: RosterRow[];
};
export type JoiningRequest = {
  joinOpen: boolean;
};
export type RosterStatus = 'active' | 'unconfirmed' | 'invited';
export type RosterEntry = {
  email: string;
  groupName: string | null;
  /** Null for an active student. */
  invitationId: string | null;
  name: string;
  status: RosterStatus;
  studentId: string | null;
  /** Null for an invited student. */
  userId: string | null;
};
export type ResultStatus = 'not_started' | 'expired' | 'in_progress' | 'submitted';
export type AssignmentResult = {
  /** The attempt that counts reached the server after the student's due time. */
  arrivedLate?: boolean;
  /** Every score is below the pass mark of the lesson version that its attempt began on. */
  belowPassMark?: boolean;
  /** The student's own due time, if they have an accommodation. */
  dueAt?: string;
  /** Answers arrived after their attempt had ended, and the educator can accept them. */
  hasLateAnswers?: boolean;
  hasOpenAttempt?: boolean;
  /** The best submitted score. */
  score?: number;
  status: ResultStatus;
};
export type StudentProgress = RosterEntry & {
  /** One for each of `assignments`, in that order. */
  results: AssignmentResult[];
};
export type ClassProgress = {
  /** Without the archived ones, the earliest due first. */
  assignments: Assignment[];
  /** The whole roster, invited students included. */
  students: StudentProgress[];
};
export type AnnotationKind =
  | 's1'
  | 's2'
  | 'extra_sound'
  | 'murmur'
  | 'rub'
  | 'inspiration'
  | 'expiration'
  | 'breath'
  | 'crackles'
  | 'wheeze'
  | 'rhonchi'
  | 'stridor'
  | 'upper_airway'
  | 'bowel_sound'
  | 'bruit'
  | 'hum';
export type Annotation = {
  endMs: number;
  kind: AnnotationKind;
  /** The text that users see, such as "S1" or "Opening snap". */
  label: string;
  startMs: number;
};
export type Waveform = {
  /** Ordered by start time. Empty for a recording without annotations. */
  annotations: Annotation[];
  durationMs: number;
  /** The largest amplitude of each interval, from 0 (silence) to 255 (full scale). */
  peaks: number[];
  peaksPerSec: number;
};
export type LessonSummary = {
  bestScore: number | null;
  category: Category | null;
  completed: boolean;
  /** False for an educator's lesson. */
  curated: boolean;
  durationMin: number;
  id: string;
  nursingTrack: boolean;
  /** The user's attempt that is in progress, on any device. */
  openAttemptId: string | null;
  passMark: number;
  premium: boolean;
  questionCount: number;
  stepCount: number;
  summary: string;
  timeLimitMin: number | null;
  title: string;
  type: LessonType;
  versionId: string;
};
export type OwnLesson = {
  /** The draft, or else the published content. */
  content: LessonContent;
  hasDraft: boolean;
  id: string;
  /** What stops publication, by path, such as `title` or `blocks[2]`. */
  problems: {
    [key: string]: string;
  };
  published: boolean;
  revision: number;
};
export type LicenseState = 'trial' | 'active' | 'expired';
export type License = {
  code: string;
  endsAt: string;
  id: string;
  institutionId: string;
  institutionName: string;
  seats: number;
  /** `expired` once `endsAt` has passed. */
  state: LicenseState;
  usedSeats: number;
};
export type StaffMember = {
  classCount: number;
  displayName: string;
  email: string;
  id: string;
  role: Role;
};
export type PendingInvitation = {
  email: string;
  /** In the past for an invitation that must be sent again. */
  expiresAt: string;
  id: string;
  role: Role;
};
export type UnownedClass = {
  id: string;
  name: string;
};
export type UnownedLesson = {
  id: string;
  title: string;
};
export type UnownedWork = {
  classes: UnownedClass[];
  lessons: UnownedLesson[];
};
export type LicenseOverview = License & {
  /** Admins first, then educators. */
  educators: StaffMember[];
  invitations: PendingInvitation[];
  unownedWork: UnownedWork;
};
export type InviteEducatorRequest = {
  email: string;
};
export type SeatHolder = {
  classCount: number;
  displayName: string;
  email: string;
  id: string;
};
export type SeatHolderPage = {
  hasNextPage: boolean;
  items: SeatHolder[];
};
export type TransferWorkRequest = {
  classIds: string[];
  educatorId: string;
  lessonIds: string[];
};
export type UpdateMeRequest = {
  displayName: string;
};
export type StudentAssignment = {
  /** An archived assignment takes no new attempt, and its results stay. */
  archived: boolean;
  bestScore: number | null;
  className: string;
  dueAt: string;
  /** Submitted and expired attempts. Both count toward `maxAttempts`. */
  endedCount: number;
  id: string;
  lessonId: string;
  lessonTitle: string;
  lessonType: LessonType;
  maxAttempts: number;
  opensAt: string;
  /** Of a passed attempt's lesson version, or else the best attempt's, or else the published one. */
  passMark: number;
  submittedCount: number;
  /** Includes the student's extra time. */
  timeLimitMin: number | null;
};
export type LicenseSeat = {
  active: boolean;
  endsAt: string;
  institutionName: string;
  trial: boolean;
};
export type Subscription = {
  active: boolean;
  expiresAt: string;
  planId: string;
};
export type Entitlement = {
  /** The user's seats, those on ended licenses included. */
  licenses: LicenseSeat[];
  premium: boolean;
  subscription: Subscription | null;
};
export type OwnLessonSummary = {
  archived: boolean;
  blockCount: number;
  /** Whether there is saved content that students do not see yet. */
  hasDraft: boolean;
  id: string;
  published: boolean;
  title: string;
  type: LessonType;
  updatedAt: string;
};
export type SaveLessonRequest = {
  /** The revision that was edited; 0 for a new lesson. */
  baseRevision: number;
  content: LessonContent;
};
export type PublishLessonRequest = {
  /** The revision that the educator saw. */
  revision: number;
};
export type ChangePasswordRequest = {
  /** Ignored for an account that has no password yet. */
  currentPassword: string;
  newPassword: string;
};
export type StaffInvitation = {
  email: string;
  id: string;
  institutionName: string;
  role: Role;
};
export type MediaAsset = {
  createdAt: string;
  id: string;
  mime: string;
  ownerId: string;
  sizeBytes: number;
  url: string;
};
export type UploadForm = {
  file: Blob;
};
export type MediaToken = {
  expiresInSec: number;
  token: string;
};
export type PlacementResult = {
  correct: boolean;
  id: string;
};
export type PlacementRequest = {
  answeredAt: string;
  /** Generated by the app, so that a replay records nothing new. */
  id: string;
  manikinSex: ManikinSex;
  /** `null` when the tap was on no site. */
  siteId: string | null;
  soundId: string;
};
export type Identification = {
  answeredAt: string;
  chosenSoundId: string;
  /** The `soundId` of the item's clip, which differs for a real recording. */
  clipSoundId: string;
  /** The practice item's ID, so that a replay records nothing new. */
  id: string;
  soundId: string;
};
export type PracticeItem = {
  /** In the order in which they are shown. */
  choiceSoundIds: string[];
  clip: ClipReference;
  id: string;
  /** The correct answer. */
  soundId: string;
};
export type PracticeRound = {
  /** How many findings are due for review, in this round or beyond it. */
  dueCount: number;
  items: PracticeItem[];
  /** The findings that the app teaches, one by one, before it asks about them. */
  newSoundIds: string[];
};
export type Completion = {
  availableCount: number;
  completedCount: number;
  /** Rounded down. */
  percent: number;
};
export type CategoryCompletion = Completion & {
  category: Category;
};
export type Confusion = {
  /** How many of the last `tryCount` tries at either sound named the other. */
  missCount: number;
  otherSoundId: string;
  soundId: string;
  tryCount: number;
};
export type PlacementAccuracy = {
  correctCount: number;
  tryCount: number;
};
export type ProgressSummary = {
  categories: CategoryCompletion[];
  confusions: Confusion[];
  overall: Completion;
  placement: PlacementAccuracy;
};
export type ItemType = 'sound' | 'lesson' | 'video';
export type ProgressItem = {
  itemId: string;
  itemType: ItemType;
};
export type SimulatorModel = 'adult_basic' | 'adult_plus' | 'adult_pat' | 'pediatric_pat';
export type SiteSetting = {
  siteId: string;
  soundId: string;
  volume: number;
};
export type Scenario = {
  heartRate: number;
  id: string;
  model: SimulatorModel;
  name: string;
  ownerId: string;
  respRate: number;
  settings: SiteSetting[];
};
export type ScenarioRequest = {
  heartRate: number;
  model: SimulatorModel;
  name: string;
  respRate: number;
  /** At most one for each site. A site that is not listed is silent. */
  settings: SiteSetting[];
};
export type RedeemLicenseCodeRequest = {
  code: string;
};
export type ManikinView = 'anterior' | 'posterior';
export type AuscultationSite = {
  categories: Category[];
  /** Unique within one `manikinSex`; both manikins have the same IDs. */
  id: string;
  /** How to find the site on a patient. */
  landmark: string;
  manikinSex: ManikinSex;
  name: string;
  /** A fraction of the image's width. */
  radius: number;
  shortName: string;
  view: ManikinView;
  /** From 0 at the image's left edge to 1 at its right edge. */
  x: number;
  /** From 0 at the image's top edge to 1 at its bottom edge. */
  y: number;
};
export type SoundDetails = {
  /** What you hear. */
  character: string;
  /** How to tell it from its look-alikes. */
  differentiation: string;
  mechanism: string;
  significance: string;
};
export type Credit = {
  license: string;
  licenseUrl: string;
  source: string;
  sourceUrl: string;
  text: string;
};
export type EchoLoop = {
  credit: Credit;
  durationSec: number;
  id: string;
  title: string;
  url: string;
  view: string;
};
export type SoundLevel = 'core' | 'advanced';
export type BroadTerm =
  'normal' | 'murmur' | 'crackles' | 'wheeze' | 'rhonchi' | 'crackles_and_wheeze';
export type RecordingClip = {
  audioUrl: string;
  durationSec: number;
  location: string;
  /** `null` where the location is not one of the manikin's sites. */
  siteId: string | null;
  waveformUrl: string;
};
export type SoundRecording = {
  broadTerm: BroadTerm | null;
  /** One per site. The first is the one at the sound's own `audioUrl`. */
  clips: RecordingClip[];
  credit: Credit;
  /** The simulated sounds whose finding the publisher's labels support. */
  findingIds: string[];
  patient: string;
};
export type AdjustableRate = {
  default: number;
  max: number;
  min: number;
};
export type SoundSimulation = {
  chestpiece: Chestpiece;
  heartRate: AdjustableRate;
  maneuvers: Maneuver[];
  respRate: AdjustableRate;
};
export type SoundSource = 'simulated' | 'real';
export type Sound = {
  anatomy: Anatomy;
  audioUrl: string;
  category: Category;
  /** IDs of simulated sounds to compare this one with, the closest first. */
  confusedWith: string[];
  /** What you hear, and what it suggests. `details` has the full text. */
  description: string;
  details: SoundDetails;
  durationSec: number;
  echoLoops: EchoLoop[];
  echoVideoId: string | null;
  /** The Library's section heading. */
  group: string;
  id: string;
  /** The diagram of `anatomy` as an SVG file, without its highlight. */
  imageUrls: string[];
  level: SoundLevel | null;
  listenFor: string;
  placementEligible: boolean;
  premium: boolean;
  radiationSiteIds: string[];
  recording: SoundRecording | null;
  simulation: SoundSimulation | null;
  /** Where a simulated sound is loudest, or where a recording was made. May be empty. */
  siteIds: string[];
  source: SoundSource;
  synonyms: string[];
  title: string;
  waveformUrl: string;
};
export type AcceptStaffInvitationRequest = {
  /** Not needed by an account that has verified the invited address. */
  token?: string | null;
};
export type SubscriptionRequest = {
  receipt: string;
};
export type VideoKind = 'echo' | 'case';
export type Video = {
  /** Width divided by height. */
  aspectRatio: number;
  category: Category;
  credit: Credit | null;
  durationSec: number;
  id: string;
  kind: VideoKind;
  /** `null` for a real loop, which is stored unchanged. */
  posterUrl: string | null;
  premium: boolean;
  soundIds: string[];
  source: SoundSource;
  summary: string;
  title: string;
  /** Paragraphs with `**bold**` markup. Empty for a real loop, and while the video is locked. */
  transcript: string[];
  url: string;
};
export const {
  useListAttemptsQuery,
  useLazyListAttemptsQuery,
  useSubmitAttemptMutation,
  useStartAttemptMutation,
  useGetAttemptQuery,
  useLazyGetAttemptQuery,
  useSaveAnswerMutation,
  useGetAttemptAudioQuery,
  useLazyGetAttemptAudioQuery,
  useGetAttemptUploadQuery,
  useLazyGetAttemptUploadQuery,
  useFinishFederatedLoginMutation,
  useStartFederatedLoginMutation,
  useGetSignInOptionsQuery,
  useLazyGetSignInOptionsQuery,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useSignInMutation,
  useSignOutMutation,
  useSignUpMutation,
  useVerifyEmailMutation,
  useListClassesQuery,
  useLazyListClassesQuery,
  useCreateClassMutation,
  useJoinClassMutation,
  usePreviewClassMutation,
  useGetClassQuery,
  useLazyGetClassQuery,
  useRenameClassMutation,
  useArchiveClassMutation,
  useRestoreClassMutation,
  useListAssignmentsQuery,
  useLazyListAssignmentsQuery,
  useCreateAssignmentMutation,
  useUpdateAssignmentMutation,
  useListAccommodationsQuery,
  useLazyListAccommodationsQuery,
  useSetAccommodationMutation,
  useRemoveAccommodationMutation,
  useListQuestionStatisticsQuery,
  useLazyListQuestionStatisticsQuery,
  useGetAttemptReviewQuery,
  useLazyGetAttemptReviewQuery,
  useAcceptAttemptMutation,
  useWatchClassQuery,
  useLazyWatchClassQuery,
  useImportRosterMutation,
  useCancelClassInvitationMutation,
  useResendClassInvitationMutation,
  useRegenerateJoinCodeMutation,
  useSetClassJoiningMutation,
  useGetClassProgressQuery,
  useLazyGetClassProgressQuery,
  useGetRosterQuery,
  useLazyGetRosterQuery,
  useUpdateStudentMutation,
  useRemoveStudentMutation,
  useListStudentAttemptsQuery,
  useLazyListStudentAttemptsQuery,
  useGetDiagramImageQuery,
  useLazyGetDiagramImageQuery,
  useGetEchoLoopVideoQuery,
  useLazyGetEchoLoopVideoQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetPatientAudioQuery,
  useLazyGetPatientAudioQuery,
  useGetPatientWaveformQuery,
  useLazyGetPatientWaveformQuery,
  useListLessonsQuery,
  useLazyListLessonsQuery,
  useGetLessonQuery,
  useLazyGetLessonQuery,
  useCopyLessonMutation,
  useGetLicenseOverviewQuery,
  useLazyGetLicenseOverviewQuery,
  useRegenerateLicenseCodeMutation,
  useRemoveEducatorMutation,
  useInviteEducatorMutation,
  useWithdrawStaffInvitationMutation,
  useListSeatHoldersQuery,
  useLazyListSeatHoldersQuery,
  useFreeSeatMutation,
  useTransferWorkMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useListMyAssignmentsQuery,
  useLazyListMyAssignmentsQuery,
  useGetEntitlementQuery,
  useLazyGetEntitlementQuery,
  useListOwnLessonsQuery,
  useLazyListOwnLessonsQuery,
  useGetOwnLessonQuery,
  useLazyGetOwnLessonQuery,
  useSaveOwnLessonMutation,
  useRemoveOwnLessonMutation,
  usePublishOwnLessonMutation,
  useRestoreOwnLessonMutation,
  useChangePasswordMutation,
  useListMyStaffInvitationsQuery,
  useLazyListMyStaffInvitationsQuery,
  useResendVerificationMailMutation,
  useUploadMediaMutation,
  useCreateMediaTokenMutation,
  useGetUploadQuery,
  useLazyGetUploadQuery,
  useCreatePlacementMutation,
  useCreatePracticeAnswerMutation,
  useGetPracticeDrillQuery,
  useLazyGetPracticeDrillQuery,
  useGetPracticeRoundQuery,
  useLazyGetPracticeRoundQuery,
  useGetProgressSummaryQuery,
  useLazyGetProgressSummaryQuery,
  useCompleteItemMutation,
  useListCompletedItemsQuery,
  useLazyListCompletedItemsQuery,
  useListScenariosQuery,
  useLazyListScenariosQuery,
  useCreateScenarioMutation,
  useUpdateScenarioMutation,
  useDeleteScenarioMutation,
  useRedeemLicenseCodeMutation,
  useListSitesQuery,
  useLazyListSitesQuery,
  useListSoundsQuery,
  useLazyListSoundsQuery,
  useGetSoundAudioQuery,
  useLazyGetSoundAudioQuery,
  useGetSoundWaveformQuery,
  useLazyGetSoundWaveformQuery,
  useGetStaffInvitationQuery,
  useLazyGetStaffInvitationQuery,
  useAcceptStaffInvitationMutation,
  useCreateSubscriptionMutation,
  useListVideosQuery,
  useLazyListVideosQuery,
  useGetVideoPosterQuery,
  useLazyGetVideoPosterQuery,
  useGetVideoFileQuery,
  useLazyGetVideoFileQuery,
} = injectedRtkApi;
