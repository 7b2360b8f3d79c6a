// The addresses and phone numbers are invented. The positions are those of the suburbs.
export const SAMPLE_STATIONS_CSV = `name,kind,province,address,lat,lng,phones,hours,services,hasVictimSupport
Marshalltown,station,GP,"12 Sample Street, Marshalltown, Johannesburg",-26.2085,28.0410,011 555 0101; 011 555 0102,24 hours,Reporting a crime; Affidavits; Certified copies; Firearm licences,true
Braamfontein,station,GP,"48 Example Road, Braamfontein, Johannesburg",-26.1925,28.0335,011 555 0103,24 hours,Reporting a crime; Affidavits,false
Berea Support Room,victimSupport,GP,"3 Sample Avenue, Berea, Johannesburg",-26.1850,28.0540,011 555 0104,Mon to Fri 08:00 to 16:00,Counselling; Protection orders,true
Park Station,satellite,GP,"Main concourse, Park Station, Johannesburg",-26.1960,28.0420,011 555 0105,Daily 06:00 to 20:00,Reporting a crime,false
Kensington,station,GP,"90 Example Street, Kensington, Johannesburg",-26.1930,28.0960,011 555 0106,,,false
Orlando West,station,GP,"7 Sample Drive, Orlando West, Soweto",-26.2380,27.9060,011 555 0107,24 hours,Reporting a crime; Police clearance,true
Arcadia,station,GP,"215 Example Avenue, Arcadia, Pretoria",-25.7450,28.2170,012 555 0108,24 hours,Reporting a crime,false
Gardens,station,WC,"5 Sample Lane, Gardens, Cape Town",-33.9340,18.4130,021 555 0109,24 hours,Reporting a crime; Affidavits,true
Observatory,satellite,WC,"31 Example Road, Observatory, Cape Town",-33.9380,18.4690,021 555 0110,Mon to Sat 08:00 to 18:00,Certified copies,false
Glenwood,station,KZN,"66 Sample Road, Glenwood, Durban",-29.8700,30.9950,031 555 0111,24 hours,Reporting a crime,true
Summerstrand,station,EC,"2 Example Drive, Summerstrand, Gqeberha",-33.9950,25.6620,041 555 0112,24 hours,Reporting a crime,false
Westdene,station,FS,"19 Sample Street, Westdene, Bloemfontein",-29.1060,26.2110,051 555 0113,24 hours,Reporting a crime,false
Bendor,station,LP,"8 Example Avenue, Bendor, Polokwane",-23.8850,29.4850,015 555 0114,,Reporting a crime,false
Riverside,station,MP,"14 Sample Road, Riverside, Mbombela",-25.4400,30.9680,013 555 0115,24 hours,Reporting a crime,true
Môreglans,station,NC,"27 Example Street, Môreglans, Upington",-28.4380,21.2270,054 555 0116,24 hours,Reporting a crime,false
Riviera Park,station,NW,"40 Sample Avenue, Riviera Park, Mahikeng",-25.8470,25.6420,018 555 0117,24 hours,Reporting a crime,false
`;
