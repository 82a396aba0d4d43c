function toAlternatives(phrases: string): string {
  return `(?:${phrases
    .trim()
    .split(/\s*,\s*/)
    .join('|')})`;
}

export const ACTION_VERB = toAlternatives(`
  answer, apply, arrange, ask, attend, back up, bake, book, bring, build, buy, call, cancel, change,
  charge, chase, check, choose, clean, clear, collect, complete, confirm, contact, cook, cut,
  defrost, deliver, do, donate, download, draft, drive, drop, edit, email, empty, feed, fetch, file,
  fill, find, finish, fix, fold, follow up, get, give, go, grab, hang, install, invite, iron, learn,
  look, mail, make, meet, mend, message, move, mow, order, organise, organize, pack, paint, pay,
  phone, pick, plan, plant, post, practice, practise, prepare, print, put, read, register, renew,
  repair, replace, reply, reschedule, research, reserve, return, review, ring, rsvp, run, scan,
  schedule, sell, send, set up, sign, sort, start, study, submit, take, tell, text, tidy, transfer,
  update, upload, vacuum, visit, walk, wash, watch, water, wrap, write
`);

/** Words that announce a task and do not belong in its title. */
export const INTENT_PHRASE = toAlternatives(`
  (?:i|we) (?:really |also |still )?(?:need to|have to|should|must|ought to),
  (?:i|we)(?:'ve| have) got to, (?:don't|do not) forget to, remind me to, remember to
`);

/** Words that announce a task only when an action verb follows. */
export const REQUEST_PHRASE = toAlternatives(`
  (?:can|could|would|will) you, (?:i|we)(?:'ll| will| want to), you (?:need|have) to, need to,
  have to, make sure (?:to|you), must, gotta, let's
`);

export const FILLER_WORD = toAlternatives(`
  um+, uh+, er+, oh, ok, okay, so, well, right, hey, hi, yeah, yes, sure, and, but, then, also, plus,
  first, finally, after that, anyway, maybe, probably, please, just, lisa
`);

/** A clause with one of these words is a remark unless it also states an intent. */
export const REMARK_WORD = toAlternatives(`
  i, you, he, she, it, we, they, that, there, is, are, was, were, has, had, what, how, why, who, when,
  hello, bye, goodbye, good, great, nice, thanks, thank, sorry, no, not, don't, nothing, testing
`);
