import { formatAddress } from '../../src/domain/addresses/addressFormat';
import { buildEmailLink, buildPhoneLink } from '../../src/domain/addresses/contactLinks';
import { listPhoneNumbers } from '../../src/domain/addresses/phoneNumbers';
import type { TimeSpan } from '../../src/domain/calendar/timeSpan';
import { TASK_TYPES } from '../../src/domain/entities/appointment';
import { MAX_NOTE_LENGTH } from '../../src/domain/entities/noticeReply';
import { getMoveDeadline, selectOfferedSlots } from '../../src/domain/notices/freeSlots';
import {
  filterByAddressee,
  hasConfirmed,
  listConfirmations,
  listNotes,
} from '../../src/domain/notices/noticeState';
import { getNoticeLocale, type NoticeLocale } from '../../src/domain/notices/noticeText';
import { html, type Content, type Html } from '../../src/domain/text/html';
import { joinDetails } from '../../src/domain/text/joinDetails';
import { isPlannedLink, type LinkedAppointment, type PlannedLink } from './linkedAppointment';
import type { MoveOptions } from './moveOptions';
import { renderDocument } from './pageFrame';
import { encodeSpan, type Refusal, type ReplyForm } from './replyForm';

/** What the request before this page did. */
export interface ReplyOutcome {
  savedKind?: unknown;
  refusal?: Refusal;
  /** The note of a refused form, which the page keeps. */
  typedNote?: string;
}

/**
 * Anyone may hold the card. So the page shows no text in which a name could stand: no contact, no
 * flat's label, no free-text task and no note.
 */
export function renderReplyPage(
  link: LinkedAppointment,
  moveOptions: MoveOptions | null,
  outcome: ReplyOutcome,
): string {
  const { documentLanguage, firmName, name } = link.district;
  const locale = getNoticeLocale(documentLanguage);
  const isPlanned = isPlannedLink(link);
  const heading = locale.t(`text.headings.${isPlanned ? 'announcement' : 'cancellation'}`);
  const sections = isPlanned
    ? [
        renderOutcome(locale, link, outcome),
        renderAppointment(locale, heading, link),
        moveOptions && renderMoveSection(locale, link, moveOptions),
        renderNoteSection(locale, outcome.typedNote),
      ]
    : renderCancellation(locale, heading, link);
  return renderDocument(documentLanguage, `${heading} – ${firmName ?? name}`, [
    html`<header>${firmName ?? name}</header>`,
    html`<main>${sections}</main>`,
    renderFooter(locale, link),
  ]);
}

/** A success is shown only while the records bear it out, since its URL can be opened again. */
function renderOutcome(
  { t }: NoticeLocale,
  link: PlannedLink,
  { savedKind, refusal }: ReplyOutcome,
): Content {
  if (refusal) return html`<p class="banner bad" role="alert">${t(`page.refusals.${refusal}`)}</p>`;
  if (savedKind !== 'move' && savedKind !== 'note') return null;
  const standingReplies = [
    ...listConfirmations(link, link.appointment),
    ...listNotes(link.replies),
  ];
  const isSaved = filterByAddressee(standingReplies, link.notice).some(
    ({ kind }) => kind === savedKind,
  );
  return (
    isSaved && html`<p class="banner good" role="status">${t(`page.results.${savedKind}`)}</p>`
  );
}

function renderAppointment(locale: NoticeLocale, heading: string, link: PlannedLink): Html {
  const { appointment, property, notice } = link;
  const { t, getTaskLabel } = locale;
  const tasks = TASK_TYPES.filter((task) => appointment.tasks.includes(task)).map(getTaskLabel);
  const confirmation = hasConfirmed(link, appointment, notice)
    ? html`<p class="banner good">${t('page.confirmed')}</p>`
    : renderForm('confirmation', appointment, html`<button>${t('page.confirm')}</button>`);
  return html`<section>
    <h1>${heading}</h1>
    <p class="time">${renderSpan(locale, appointment)}</p>
    <div>
      <p>${formatAddress(property)}</p>
      ${tasks.length > 0 && html`<p class="hint">${t('text.work', { tasks: tasks.join(', ') })}</p>`}
    </div>
    ${confirmation}
  </section>`;
}

function renderCancellation(
  locale: NoticeLocale,
  heading: string,
  { appointment, notice }: LinkedAppointment,
): Html {
  return html`<section>
    <h1>${heading}</h1>
    <p class="time cancelled">${renderSpan(locale, appointment ?? notice)}</p>
    <p class="banner warning">${locale.t('page.cancelled')}</p>
  </section>`;
}

function renderMoveSection(
  locale: NoticeLocale,
  link: PlannedLink,
  { slots, obstacle }: MoveOptions,
): Html {
  const { t } = locale;
  const content = obstacle
    ? html`<p>${t(`page.moveObstacles.${obstacle}`)}</p>`
    : renderMoveForm(locale, link, selectOfferedSlots(slots, link.appointment));
  return html`<section>
    <h2>${t('page.moveTitle')}</h2>
    ${content}
  </section>`;
}

function renderMoveForm(
  locale: NoticeLocale,
  { appointment, notice }: PlannedLink,
  slots: TimeSpan[],
): Html {
  const { t, formatLongDate, formatTime } = locale;
  const deadline = getMoveDeadline(appointment);
  const options = slots.map(
    (slot) =>
      html`<label class="slot">
        <input type="radio" name="slot" value="${encodeSpan(slot)}" required />
        <span>${renderSpan(locale, slot)}</span>
      </label>`,
  );
  return renderForm('move', appointment, [
    html`<fieldset>
      <legend>${t('page.slotLegend')}</legend>
      ${options}
    </fieldset>`,
    notice.addresseeRole === 'manager' &&
      html`<p class="banner warning">${t('page.tellResidents')}</p>`,
    html`<button class="secondary">${t('page.move')}</button>`,
    html`<p class="hint">
      ${t('page.moveDeadline', { date: formatLongDate(deadline), time: formatTime(deadline) })}
    </p>`,
  ]);
}

function renderNoteSection({ t }: NoticeLocale, typedNote = ''): Html {
  const fields = html`<div>
      <label for="note">${t('page.noteLabel')}</label>
      <textarea
        id="note"
        name="note"
        rows="3"
        maxlength="${MAX_NOTE_LENGTH}"
        aria-describedby="note-hint"
        required
      >
${typedNote}</textarea>
    </div>
    <p class="hint" id="note-hint">${t('page.noteHint', { count: MAX_NOTE_LENGTH })}</p>
    <button class="secondary">${t('page.sendNote')}</button>`;
  return html`<section>
    <h2>${t('page.noteTitle')}</h2>
    ${renderForm('note', null, fields)}
  </section>`;
}

/** Without an `action` it posts to the page's own URL, so the markup holds no token. */
function renderForm(kind: ReplyForm['kind'], shownSpan: TimeSpan | null, fields: Content): Html {
  return html`<form method="post">
    <input type="hidden" name="kind" value="${kind}" />
    ${shownSpan && html`<input type="hidden" name="shownSpan" value="${encodeSpan(shownSpan)}" />`}
    ${fields}
  </form>`;
}

function renderFooter({ t }: NoticeLocale, { district }: LinkedAppointment): Html {
  const { phone, email } = district;
  const phoneNumbers = listPhoneNumbers(phone);
  // A single number keeps its notes, such as the office hours.
  const phoneLinks = phoneNumbers.map((number) => {
    const label = phoneNumbers.length === 1 ? phone : number;
    return html`<a href="${buildPhoneLink('call', number)}">${label}</a>`;
  });
  return html`<footer>
    ${(phoneLinks.length > 0 || email) && html`<p>${t('page.contact')}</p>`} ${phoneLinks}
    ${email && html`<a href="${buildEmailLink(email)}">${email}</a>`}
    <p class="hint">${joinDetails([district.firmName, formatAddress(district)])}</p>
  </footer>`;
}

function renderSpan(
  { t, formatLongDate, formatTimeRange }: NoticeLocale,
  { start, end }: TimeSpan,
): Html {
  return html`<strong>${formatLongDate(start)}</strong>
    ${t('page.time', { timeRange: formatTimeRange(start, end) })}`;
}
