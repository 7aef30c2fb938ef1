import type { Language } from '@/domain/recogniser/languages/language';

export const ROLES: Language['roles'] = {
  stop: 'ama fakat ancak lakin çünkü sadece yalnız yalnızca',
  and: 've hem ayrıca',
  or: 'veya veyahut ya yahut',
  subject: 'ben',
  auxiliary: `var biliyorum bilirim yapıyorum yaparım yaptım yapabilirim yapmayı yapmak kullanıyorum kullanmayı çalışıyorum
    çalıştım çalışmak konuşuyorum anlarım anlıyorum istiyorum ettim ediyorum ederim etmeyi olmak`,
  no: 'yok yoktur değil değilim hayır hariç dışında olmaz olmasın asla',
  wish: 'isterim',
  yes: 'evet iyi olur',
  link: 'ile için olarak gibi kadar bir',
  filler: `de da çok az biraz hiç pek henüz daha önce sonra şimdi hep bazen genelde her yıl yıldır yıllık sene senedir ay
    boyunca iki üç dört beş yedi sekiz dokuz birkaç tecrübem deneyimim bilgim tecrübeli deneyimli maalesef orada`,
};

const ABOUT_THE_DAY =
  'bugün dün yarın bozuk bozuldu yağmur yorgunum acıktım tatil tatilde yedim içtim şaka neden nerede';

/** These end like a job, and name none that the catalogue has. */
const NO_JOBS = `yolcu yolcusu ziyaretçi izleyici seyirci dinleyici tüketici kullanıcı kullanıcısı kiracı yabancı
  öğrenci öğrencisi mülteci sığınmacı elçi sporcu tarihçi tarihçisi fizikçi yorumcu yorumcusu birinci ikinci üçüncü
  altıncı kalıcı geçici üzücü yorucu sıkıcı yapıcı çekici ilacı ağacı amacı aracı borcu sonucu sayacı kayakçı şakacı
  bağışçı yatırımcı koleksiyoncu gerici`;

export const LISTED_MARKS: Language['marks'] = {
  everyday: `${ABOUT_THE_DAY} ${NO_JOBS} merhaba selam nasılsın nasılsınız teşekkürler teşekkür lütfen tamam belki şey
    güzel dürüst çalışkan çalışkanım güvenilir dakik işsiz işsizim emekli evliyim yaşındayım almanya almanyada türkiye
    türkiyede türküm seviyorum severim bana sana param din parti atlet`,
  ambiguous: 'bant spiral kepçe çatı iskele anket',
  aboutWork: `çalıştım çalışıyorum çalışıyordum yaptım yaparım yapabilirim biliyorum bilirim anlarım konuşuyorum kullandım
    kullanıyorum tecrübem deneyimim yıl yıldır sene ay`,
  aboutTheDay: ABOUT_THE_DAY,
  beforeOwnJob: 'mesleğim yıl yıldır sene senedir',
};

export const STEM_KINDS: Language['stemKinds'] = {
  empty: 'işleri bilgisi',
  general: `yapma yapımı kullanma çalışma hazırlama planlama sistem hizmet işlem yönetim alma verme genel özel kişisel
    teknik hızlı temiz hazır sahibi gece baş kadın erkek bayan`,
  anyWorker: `işçi eleman çalışan personel görevli yardımcı asistan uzman usta kalfa çırak teknisyen tekniker müdür şef
    sorumlu yönetici mühendis danışman`,
  vagueJob: 'operatör makineci şoför memur montajcı bakıcı yetiştirici eğitmen imalatçı taşıyıcı',
};

/** Working persons without the suffix -ci. */
export const PERSONS = `eleman personel çalışan görevli asistan uzman usta kalfa çırak teknisyen tekniker müdür şef
  sorumlu mühendis danışman operatör şoför memur garson komi barmen barista kasiyer tezgâhtar kurye hamal muavin terzi
  kasap kasab berber kuaför marangoz bahçıvan hemşire doktor öğretmen eğitmen sekreter resepsiyonist avukat mimar polis
  çoban bakkal manav esnaf çilingir amele makinist kaptan hostes tercüman masör dadı antrenör aşçıbaşı ustabaşı hanım
  acente koordinatör kontrolör montör mekaniker amir yetkili analist terapist laborant formen gözetmen kâtip kâtib yamak
  yamağ çırağ süpervizör direktör`;

export const RELATIVES =
  'eşim kocam karım babam annem abim ablam kardeşim oğlum kızım amcam dayım arkadaşım patronum';

/** These end like "I did" or "I do". */
export const NOUNS_LIKE_VERBS =
  'yarım yardım ilkyardım tarım onarım tasarım yatırım kaldırım rıhtım dürüm indirim warum darum herum';

/** The ends of German words and names to which people add Turkish suffixes: "Lager'de". */
export const GERMAN_ENDS = `lager stapler schein baustelle küche kasse pflege ung erei heim produktion amazon lidl aldi rewe
  edeka dhl excel word`;

export const FAMILIES = `temizleme temizlik silme yıkama, tamir onarım onarma, montaj takma kurma kurulum monte,
  yapma yapımı hazırlama, bakma bakımı, satma satış, kesme kesim, dağıtma dağıtım, değiştirme değişim, yönetme yönetim,
  kullanma sürme, üretim imalat üretme, ürün mal, paket koli, araba araç oto otomobil, ofis büro, belge sertifika,
  kıyafet elbise giysi, yalıtım izolasyon, şoför sürücü, işçi eleman çalışan personel görevli memur kâtip usta operatör,
  teknisyen tekniker, müdür yönetici şef sorumlu amir yetkili süpervizör direktör,
  makine ekipman, tamirci onarımcı mekaniker mekanikçi,
  montajcı montör kurulumcu, temizlikçi temizleyici, yapımcı imalatçı üretici, planlamacı planlayıcı, ayarcı ayarlayıcı,
  kesimci kesici, kaplamacı kaplayıcı, işlemeci işleyici, cilacı cilalayıcı, yıkamacı yıkayıcı,
  depo ambar, nakliye nakliyat, ulaşım ulaştırma, mağaza dükkân, yüklemeci yükleyici, taşlamacı taşlayıcı`;
