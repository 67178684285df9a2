export type SmsSender = {
  /** `phone` is the number as HR entered it. */
  send(phone: string, text: string): Promise<void>;
};
