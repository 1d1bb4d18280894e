export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail: (mail: Mail) => Promise<void>;
}
