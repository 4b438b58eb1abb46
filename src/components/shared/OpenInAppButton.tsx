/** The web app offers to pass a mail's link to the phone app. This is the phone app. */
export function OpenInAppButton(): null {
  return null;
}
