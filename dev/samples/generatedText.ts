import type { Sampler } from './random';

const COMMON_WORDS = {
  fa: `خرید نان برنج آرد روغن بوره چای کرایه برق آب گاز تیل چوب زغال معاش شاگرد دکان خانه گدام موتر زرنج باربری
    گوشت مرغ تخم شیر ماست پیاز کچالو میوه لوبیا نخود نمک صابون دوا داکتر مکتب کتاب قلم لباس بوت ترمیم سمنت خشت رنگ
    انترنت کریدیت حواله قرض مالیه شاروالی مهمانی عروسی خیرات کابل هرات مزار قندهار مندوی بوجی`.split(/\s+/),
  en: `purchase bread rice flour oil sugar tea rent power water gas fuel wood coal wages helper shop house store car
    truck freight meat chicken eggs milk yogurt onions potatoes fruit beans peas salt soap medicine doctor school books
    clothes shoes repair cement bricks paint internet airtime remittance loan tax market`.split(/\s+/),
};

const ALPHABETS = { fa: 'ابپتجچخدرزسشغفقکگلمنوهی', en: 'abcdeefghiklmnoprstuw' };
const RARE_WORD_COUNTS = { fa: 3500, en: 1500 };

/** Returns a generator of notes: 70% Dari, 2 to 5 common words, and sometimes a rare word or a number. */
export function createTextGenerator({ pickInteger, pickBoolean, pickFrequent }: Sampler): () => string {
  function generateRareWords(language: 'fa' | 'en'): string[] {
    const pickLetter = (): string => ALPHABETS[language].charAt(pickInteger(ALPHABETS[language].length));
    return Array.from({ length: RARE_WORD_COUNTS[language] }, () =>
      Array.from({ length: 4 + pickInteger(5) }, pickLetter).join(''),
    );
  }
  const rareWords = { fa: generateRareWords('fa'), en: generateRareWords('en') };

  return () => {
    const language = pickBoolean(0.7) ? 'fa' : 'en';
    const words = Array.from({ length: 2 + pickInteger(4) }, () => pickFrequent(COMMON_WORDS[language]));
    if (pickBoolean(0.4)) words.push(pickFrequent(rareWords[language]));
    if (pickBoolean(0.15)) words.push(String(1000 + pickInteger(9000)));
    return words.join(' ');
  };
}
