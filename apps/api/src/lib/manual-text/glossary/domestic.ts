/** Water, waste, bilges, heating and cooling. */
export const DOMESTIC = `
toilet, head, loo, wc, lavatory | inodoro, váter, wc, retrete | wc, gabinetto, toilette | wc, toilettes | Toilette, WC, Klo | sanita, retrete, wc
bowl, pan | taza | tazza | cuvette | Becken, Schüssel | bacia
seat | asiento | sedile, tavoletta | abattant, siège, lunette | Sitz, Brille | assento
macerator, chopper, grinder | triturador, macerador | maceratore, trituratore | broyeur | Zerhacker | triturador, macerador
waste, sewage, black water, holding tank | aguas negras, residuos | acque nere | eaux noires, eaux usées | Fäkalien, Abwasser, Schwarzwasser | águas negras, esgoto
check valve, joker valve, non return valve, one way valve, duckbill, flapper | válvula antirretorno, válvula de retención | valvola di non ritorno, valvola di ritegno | clapet anti-retour, valve joker | Rückschlagventil, Lippenventil | válvula de retenção, válvula antirretorno
vented loop, anti siphon, siphon break | antisifón, cuello de cisne | antisifone | col de cygne, anti-siphon | Schwanenhals, Belüfter | antissifão
seacock, sea cock, through hull, thru hull, skin fitting, sea valve | grifo de fondo, pasacascos | presa a mare, passascafo | vanne de coque, passe-coque, prise d'eau | Seeventil, Borddurchlass | válvula de fundo, passa-cascos
hose, pipe, tube, tubing, line, plumbing | manguera, tubo, tubería, manguito | tubo, tubazione, manicotto | tuyau, durite, tuyauterie, conduite | Schlauch, Rohr, Leitung | mangueira, tubo, tubagem
clamp, clip, jubilee | abrazadera | fascetta | collier | Schelle | abraçadeira
inlet, intake, suction | entrada, aspiración, admisión, toma | aspirazione, ingresso, presa | aspiration, admission, entrée | Einlass, Ansaug, Zulauf | admissão, aspiração, entrada
outlet, discharge | salida, descarga | scarico, mandata, uscita | refoulement, évacuation, sortie | Auslass, Ablauf, Abfluss | saída, descarga
tank, reservoir | depósito, tanque | serbatoio | réservoir, cuve | Tank, Behälter | depósito, tanque
bilge | sentina, achique | sentina | cale, fond de cale | Bilge, Lenz | porão, esgoto
float switch, level switch | flotador, interruptor de nivel | galleggiante | flotteur | Schwimmer, Schwimmerschalter | boia, flutuador
diaphragm | diafragma, membrana | membrana, diaframma | membrane | Membran | diafragma
pressure switch | presostato | pressostato | pressostat | Druckschalter | pressóstato
accumulator tank, expansion tank, header tank | vaso de expansión, acumulador | vaso di espansione, autoclave | vase d'expansion | Ausgleichsbehälter, Druckspeicher | vaso de expansão
fresh water, freshwater, potable, drinking water, product water | agua dulce, agua potable | acqua dolce, acqua potabile | eau douce, eau potable | Frischwasser, Süßwasser, Trinkwasser | água doce, água potável
tap, faucet, shower, fixture | grifo, ducha | rubinetto, doccia | robinet, douche | Hahn, Dusche | torneira, duche
sanitize, sanitise, disinfect, bleach, chlorine, biocide | desinfectar, lejía, cloro | disinfettare, candeggina, cloro | désinfecter, javel, chlore | desinfizieren, Chlor | desinfetar, lixívia, cloro
scale, descale, limescale, calcium, deposit | cal, incrustaciones | calcare, incrostazioni | tartre, calcaire, détartrer | Kalk, entkalken, Ablagerung | calcário, incrustações
watermaker, water maker, desalinator, reverse osmosis | potabilizadora, desalinizadora, ósmosis | dissalatore, osmosi | dessalinisateur, osmose | Wassermacher, Entsalzung, Umkehrosmose | dessalinizador, osmose
membrane | membrana | membrana | membrane | Membran | membrana
brine, reject water | salmuera | salamoia | saumure | Sole | salmoura
water heater, calorifier, boiler, hot water | calentador de agua, termo, agua caliente | boiler, scaldabagno, acqua calda | chauffe-eau, eau chaude | Boiler, Warmwasser | termoacumulador, água quente
heater, heating, heat, furnace | calefacción, calefactor, calor | riscaldatore, riscaldamento, calore | chauffage, chaleur | Heizung, Heizgerät, heizen, Wärme | aquecedor, aquecimento, calor
flame, burner, combustion, flameout | llama, quemador, combustión | fiamma, bruciatore, combustione | flamme, brûleur, combustion | Flamme, Brenner, Verbrennung | chama, queimador, combustão
air conditioner, air conditioning, aircon, air con, hvac, chiller, climate | aire acondicionado, climatización | aria condizionata, climatizzatore, condizionatore | climatisation, climatiseur, clim | Klimaanlage, Klima | ar condicionado, climatização
refrigerator, fridge, refrigeration, freezer, icebox, ice box, reefer | nevera, frigorífico, congelador | frigorifero, frigo, congelatore | réfrigérateur, frigo, congélateur, glacière | Kühlschrank, Kühlbox, Gefrierfach | frigorífico, congelador, geleira
compressor | compresor | compressore | compresseur | Kompressor, Verdichter | compressor
condenser, condensing unit | condensador | condensatore | condenseur | Kondensator, Verflüssiger | condensador
evaporator, cold plate, holding plate | evaporador | evaporatore | évaporateur | Verdampfer | evaporador
refrigerant, freon, r134a, r410a | gas refrigerante | gas refrigerante | frigorigène | Kältemittel | gás refrigerante
fan, blower | ventilador | ventola, ventilatore | ventilateur, soufflante | Lüfter, Gebläse, Ventilator | ventoinha, ventilador
ventilation, vent, airflow, air flow, duct, breather | ventilación, conducto, respiradero | ventilazione, sfiato, condotto | ventilation, aération, évent, gaine | Belüftung, Lüftung | ventilação, conduta, respiro
stove, cooker, oven, hob | cocina, horno | fornello, forno | réchaud, four, cuisinière | Herd, Kocher, Ofen | fogão, forno
propane, lpg, butane | propano, butano | gpl, propano | propane, butane, gpl | Propan, Flüssiggas | propano, butano
boat, vessel, yacht, craft | barco, embarcación | barca, imbarcazione | bateau, navire | Boot, Schiff, Yacht | barco, embarcação
hull, transom, waterline | casco, espejo, flotación | scafo, specchio di poppa | coque, tableau arrière, flottaison | Rumpf, Spiegel, Wasserlinie | casco, painel de popa
`;
