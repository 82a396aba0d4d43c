// Each set holds normalized tokens.
function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const SEPARATORS = createWordSet('. , ; : - ( ) [ ] ! ?');

export const DETERMINERS = createWordSet('a an the my our your his her their some');

/** After these, a date describes something other than the task: "notes from Monday". */
export const DESCRIPTION_MARKERS = createWordSet(`
  a an the my our your his their its any some every each last past previous that next other
  of for from to about re regarding since until till til through after in into than as like vs
  and or with except not is are was were be been say says twice times under sub beat
  1st 2nd 3rd 4th
`);

/** Before "on", "at" or "by" these take the date as their object: "decide on Friday". */
export const PREPOSITION_HEADS = createWordSet(`
  look looking click tap decide agree settle reflect focus comment vote open opens
  closes hours timetable availability weather traffic
`);

/** Directly after one of these as the first word, a date is the object: "plan next week". */
export const PLANNING_VERBS = createWordSet(`
  plan organise organize cancel reschedule postpone confirm move swap block clear skip enjoy survive
  celebrate spell discuss suggest propose
`);

/** After one of these, a month name can be a person: "call April first". */
export const CONTACT_VERBS = createWordSet(
  'ask call email give message owe phone ring tell text meet pay see visit pick',
);

/** After one of these, a name is a person or a venue: "lunch with Jo". */
export const NAME_PREPOSITIONS = createWordSet('with w/ at to in from and');

/** These turn the weekday after them into a name: "Black Friday". */
export const DAY_NAME_MODIFIERS = createWordSet(`
  black cyber good easter palm ash shrove maundy holy fat super giving casual taco meatless
  mothering remembrance pancake throwback freaky ruby blue bloody manic whit bowl holiday tgi
  mr mrs ms dr
`);

/** These label the number after them: "chapter 3/12", "flat 4a". */
export const NUMBER_LABELS = createWordSet(`
  chapter chapters page pages sizes part section verse psalm question exercise lesson unit step
  level episode season version size room flat apt apartment seat gate platform row form score ratio
  scale pace timestamp cost costs
`);

/** With one of these first or directly before it, "at 5" is an amount. */
export const AMOUNT_WORDS = createWordSet(`
  cap keep sell price rate value thermostat volume brightness limit temperature pressure dial speed
  fridge shares stock
`);

/** With one of these in the title, "at 1:30" is a position in a recording. */
export const RECORDING_NOUNS = createWordSet('video clip recording footage audio track song solo');

export const IRREGULAR_PARTICIPLES = createWordSet(
  'taken given written broken bought sold paid sent met said born lost found made left stuck',
);

/** With one of these after it, a leading date names a document: "9am meeting notes". */
export const DOCUMENT_NOUNS = createWordSet(`
  notes minutes agenda recap summary photos pictures ideas receipt playlist routine template
  checklist recipe recipes plans planning budget menu show carry
`);

/** With one of these first, "in 30 days" is a goal. */
export const GOAL_VERBS = createWordSet('learn master solve lose');

/** With one of these first, capitalized words are the name of a work or a publication. */
export const MEDIA_VERBS = createWordSet(`
  read reread watch rewatch stream listen play rent download borrow buy order learn practise
  practice sing memorise memorize study renew cancel subscribe
`);

/** A date after one of these belongs to the subordinate clause: "ask if they open on Sunday". */
export const CLAUSE_MARKERS = createWordSet(`
  if whether why what who which when where how can't can’t cannot won't won’t
`);

/** These link two dates into a range or a choice: "Monday to Friday". */
export const RANGE_CONNECTORS = createWordSet('to or and through thru until till vs -');

/** Any other word after a date is probably a noun that the date describes: "Sunday roast". */
export const FUNCTION_WORDS = createWordSet(`
  about re regarding at in on to for from with w/ without by via near before after during until
  till over around and but or so then if when while once because as unless instead
  room zoom downtown upstairs downstairs outside the a an my our please pls asap latest again too also though maybe
  hopefully definitely urgent urgently online 1st don't don’t remember ok okay thanks
`);

/** The most common first words of a task: "Friday call the bank", "finish by 5". */
export const TASK_VERBS = createWordSet(`
  ask book bring buy call cancel check clean collect cook do drop email feed fetch file finish fix
  get go leave make meet message mow order pack pay phone pick post prepare print put remind renew
  reply return ring see send start submit take text tidy visit wash water write
`);

export const MORNING_WORDS = createWordSet('breakfast wake alarm sunrise morning');
export const EVENING_WORDS = createWordSet(`
  dinner supper drinks pub party movie film cinema theatre theater concert gig bed bedtime evening
  night
`);
