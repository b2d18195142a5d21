/** Every user's reports. The functions refuse a caller who is not a maintainer. */
export function createReportInboxService({callFunction}) {
  return {
    list: ({cursor = null} = {}) => callFunction('listReports', {cursor}),
    reply: ({userId, id, reply}) =>
      callFunction('replyToReport', {userId, id, reply}),
    close: ({userId, id}) => callFunction('closeReport', {userId, id}),
  };
}
