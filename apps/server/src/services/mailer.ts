export interface SignInMail {
  to: string;
  code: string;
  link: string;
}

export interface Mailer {
  sendSignIn(mail: SignInMail): Promise<void>;
}
