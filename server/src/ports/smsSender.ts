export interface Sms {
  /** A Japanese mobile number in E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}
