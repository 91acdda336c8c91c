function splitIds(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Ids of seed species that occur together, the most often recorded first. Model-labelled. */
export const speciesIdsByCommunity = {
  westernGhats: splitIds(`
    psilopogon-viridis ratufa-indica myophonus-horsfieldii ocyceros-griseus elephas-maximus
    graphium-agamemnon pycnonotus-jocosus bos-gaurus rhacophorus-malabaricus troides-minos
    macaca-radiata buceros-bicornis artocarpus-heterophyllus gallus-sonneratii macaca-silenus
    clinotarsus-curtipes craspedocephalus-malabaricus idea-malabarica nephila-pilipes
    dicrurus-paradiseus draco-dussumieri piper-nigrum vateria-indica phallus-indusiatus
    termitomyces-heimii attacus-taprobanis papilio-buddha gloriosa-superba rhynchostylis-retusa
    chromolaena-odorata saraca-asoca moschiola-indica ophiophagus-hannah`),
  forest: splitIds(`
    axis-axis pavo-cristatus rusa-unicolor butea-monosperma sus-scrofa spilornis-cheela
    panthera-tigris psittacula-cyanocephala euploea-core cassia-fistula dinopium-benghalense
    lantana-camara terpsiphone-paradisi madhuca-longifolia panthera-pardus bombax-ceiba
    melursus-ursinus apis-dorsata phyllanthus-emblica treron-phoenicopterus pitta-brachyura
    varanus-bengalensis terminalia-bellirica schizophyllum-commune actias-selene python-molurus
    hystrix-indica manis-crassicaudata`),
  gir: splitIds(`
    axis-axis panthera-leo pavo-cristatus boselaphus-tragocamelus tectona-grandis rusa-unicolor
    butea-monosperma semnopithecus-entellus panthera-pardus crocodylus-palustris`),
  floodplain: splitIds(`
    rhinoceros-unicornis axis-porcinus anser-indicus bubalus-arnee elephas-maximus bombax-ceiba
    rucervus-duvaucelii saccharum-spontaneum pelecanus-philippensis leptoptilos-javanicus
    ephippiorhynchus-asiaticus gallus-gallus anhinga-melanogaster lutra-perspicillata
    lagerstroemia-speciosa panthera-tigris python-bivittatus houbaropsis-bengalensis`),
  northEast: splitIds(`
    gracula-religiosa pycnonotus-jocosus kallima-inachus mesua-ferrea buceros-bicornis
    chalcophaps-indica rhynchostylis-retusa macaca-mulatta nephila-pilipes muntiacus-vaginalis
    gekko-gecko danaus-genutia actias-selene bungarus-fasciatus schizophyllum-commune
    nycticebus-bengalensis`),
  wetland: splitIds(`
    ardeola-grayii anas-acuta anas-poecilorhyncha mycteria-leucocephala fulica-atra
    microcarbo-niger himantopus-himantopus anastomus-oscitans nelumbo-nucifera anser-indicus
    ardea-purpurea alcedo-atthis threskiornis-melanocephalus dendrocygna-javanica
    tadorna-ferruginea brachythemis-contaminata hydrophasianus-chirurgus anhinga-melanogaster
    pontederia-crassipes platalea-leucorodia rhyothemis-variegata ceryle-rudis nymphaea-nouchali
    hoplobatrachus-tigerinus sterna-aurantia fowlea-piscator lissemys-punctata labeo-rohita
    channa-striata pila-globosa`),
  mangrove: splitIds(`
    avicennia-marina haliastur-indus ardea-alba crocodylus-porosus axis-axis scylla-serrata
    rhizophora-mucronata heritiera-fomes varanus-salvator leptoptilos-javanicus apis-dorsata
    lates-calcarifer penaeus-monodon prionailurus-viverrinus carcinoscorpius-rotundicauda`),
  desert: splitIds(`
    gazella-bennettii prosopis-cineraria streptopelia-decaocto grus-virgo ortygornis-pondicerianus
    saara-hardwickii aquila-nipalensis capparis-decidua boselaphus-tragocamelus neltuma-juliflora
    neophron-percnopterus vulpes-bengalensis salvadora-persica tecomella-undulata pastor-roseus
    poekilocerus-pictus echis-carinatus canis-lupus eryx-johnii commiphora-wightii`),
  himalaya: splitIds(`
    cedrus-deodara lophophorus-impejanus rhododendron-arboreum corvus-macrorhynchos vanessa-cardui
    quercus-leucotrichophora gypaetus-barbatus macaca-mulatta betula-utilis ursus-thibetanus
    apis-cerana morchella-esculenta taxus-wallichiana moschus-leucogaster dactylorhiza-hatagirea`),
  highPlateau: splitIds(`
    pseudois-nayaur marmota-himalayana hippophae-rhamnoides gypaetus-barbatus upupa-epops
    vanessa-cardui canis-lupus panthera-uncia`),
  countryside: splitIds(`
    acridotheres-tristis psittacula-krameri azadirachta-indica pycnonotus-cafer danaus-chrysippus
    pavo-cristatus mangifera-indica milvus-migrans halcyon-smyrnensis cinnyris-asiaticus
    eudynamys-scolopaceus papilio-polytes ficus-benghalensis passer-domesticus merops-orientalis
    calotes-versicolor delonix-regia copsychus-saularis cassia-fistula pantala-flavescens
    dicrurus-macrocercus ficus-religiosa vanellus-indicus coracias-benghalensis delias-eucharis
    duttaphrynus-melanostictus pteropus-medius athene-brama syzygium-cumini ploceus-philippinus
    argiope-anasuja hirundo-rustica clamator-jacobinus apis-florea daphnis-nerii urva-edwardsii
    ptyas-mucosa lissachatina-fulica naja-naja`),
  reef: splitIds(`
    porites-lutea chelonia-mydas holothuria-atra rastrelliger-kanagurta
    pocillopora-damicornis caulerpa-racemosa tridacna-maxima portunus-pelagicus ulva-lactuca
    eretmochelys-imbricata hippocampus-kuda acanthaster-planci lepidochelys-olivacea
    mobula-birostris rhincodon-typus`),
};

export type Community = keyof typeof speciesIdsByCommunity;

export const winterVisitorIds = splitIds(`
  anser-indicus anas-acuta tadorna-ferruginea fulica-atra grus-virgo aquila-nipalensis
  pastor-roseus hirundo-rustica`);

export const flockingSpeciesIds = splitIds(`
  axis-axis rucervus-duvaucelii pseudois-nayaur pteropus-medius mycteria-leucocephala
  dendrocygna-javanica rastrelliger-kanagurta pantala-flavescens psittacula-krameri anser-indicus
  anas-acuta fulica-atra grus-virgo pastor-roseus`);
