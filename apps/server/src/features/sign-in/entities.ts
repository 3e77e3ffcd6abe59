import { EntitySchema } from 'typeorm';

/** One sign-in mail. The row outlives its link, because the limits count recent rows. */
export interface SignInRow {
  id: string;
  email: string;
  linkHash: string;
  codeHash: string;
  /** How often this mail's code was compared with a wrong one. */
  tries: number;
  /** One wrong code costs every open mail a try, but is counted here on only one of them. */
  wrongCodes: number;
  used: boolean;
  /** The hash of the invitation with which the mail was asked for. */
  invitationHash: string | null;
  /**
   * It was sent past its network's limit, as only a member's is. Such mails are counted apart and
   * shape no reply, or the replies would tell who is a member.
   */
  pastLimit: boolean;
  createdAt: Date;
}

export const SignIns = new EntitySchema<SignInRow>({
  name: 'sign_ins',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text' },
    linkHash: { name: 'link_hash', type: 'text' },
    codeHash: { name: 'code_hash', type: 'text' },
    tries: { type: 'smallint' },
    wrongCodes: { name: 'wrong_codes', type: 'smallint' },
    used: { type: 'boolean' },
    invitationHash: { name: 'invitation_hash', type: 'text', nullable: true },
    pastLimit: { name: 'past_limit', type: 'boolean', default: false },
    createdAt: { name: 'created_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'sign_ins_link', columns: ['linkHash'] }],
  indices: [{ name: 'sign_ins_by_email', columns: ['email', 'createdAt'] }],
});
