// `.invalid` is reserved by RFC 2606, so no company has this domain and no mail can reach it.
const erasedEmailSuffix = '@erased.invalid';

/** An erased user keeps their row, which accounting records refer to. This address marks it. */
export function buildErasedEmail(userId: string): string {
  return userId + erasedEmailSuffix;
}

export function isErased({ email }: { email: string }): boolean {
  return email.endsWith(erasedEmailSuffix);
}
