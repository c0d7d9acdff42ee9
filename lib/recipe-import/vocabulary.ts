import { buildAlternation } from './text';

/** Regex source for the verbs that start an instruction. */
export const ACTION_VERB = buildAlternation(`
  add adjust air[-_]?fry allow arrange assemble bake baste beat blanch blend blitz boil braise break brine bring broil
  brown brush carve char check chill chop coat combine continue cook cool cover cream crack crimp crumble crush cut
  decorate decrease deep[-_]fry deglaze defrost dice dip discard dissolve divide dot drain dredge dress drizzle drop
  dry dump dust fill finish flip fluff fold form freeze frost fry garnish glaze grate grease grill grind halve heat
  increase knead ladle lay layer leave let lift line lower make marinate mash measure melt microwave mince mix move
  par-?boil pat peel place poach pop pound pour pre-?heat prepare press prick process proof pull pulse punch pur[eé]e
  put raise reduce refrigerate reheat remove repeat rest return rinse roast roll rotate rub saut[eé] scatter scoop
  score scrape scrub sear season serve set shake shape shred sift simmer skim slice slide soak soften split spoon spray spread
  sprinkle squeeze steam stir strain stud stuff take taste tent thaw thicken throw tie tip toast top toss transfer trim truss tuck
  turn uncover use wait warm wash whip whisk wrap
  (?:butter|oil|flour|salt|core|juice|zest|get|grab|position|pipe|plate|clean|thread|weigh)(?=_(?:an?|the|your|two)_)
`);

/** Regex source for the words that can precede that verb. */
export const LEAD_WORD = buildAlternation(`
  first then next now finally lastly meanwhile and just simply please immediately
  gently carefully slowly lightly gradually quickly finely roughly thinly generously thoroughly evenly tightly loosely
`);
