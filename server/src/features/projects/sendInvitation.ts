import sql from 'sql-template-tag';
import { queryOptionalRow } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';
import { getErrorCode } from '../../lib/errorCodes.js';

interface InvitationRow {
  email: string;
  language: Language;
  project: string;
  consentNote: string;
}

/** Writes in the recipient's language, or in the lead's when the address has no account. */
export async function sendInvitation({ database, mailer }: Dependencies, id: string) {
  const invitation = await queryOptionalRow<InvitationRow>(
    database,
    sql`SELECT invitation.email, coalesce(recipient.language, lead.language) AS language,
          projects.name AS project, consent_note AS "consentNote"
        FROM project_invitations AS invitation
        JOIN projects ON projects.id = project_id
        JOIN users AS lead ON lead.id = owner_id
        LEFT JOIN users AS recipient ON recipient.email = invitation.email
        WHERE invitation.id = ${id}`,
  );
  if (!invitation) return;

  const { email, language, project, consentNote } = invitation;
  const t = getTranslator(language);
  const paragraphs = [
    t('invitationEmail.introduction', { project }),
    ...(consentNote ? [t('invitationEmail.consentNote'), consentNote] : []),
    t('invitationEmail.instructions'),
  ];
  const subject = t('invitationEmail.subject', { project });
  await mailer.send({ to: email, subject, text: paragraphs.join('\n\n') }).catch((error) => {
    // The job queue stores the message, and an SMTP error's own message can quote the recipient.
    throw new Error(`Sending invitation ${id} failed with code ${getErrorCode(error)}`);
  });
}
