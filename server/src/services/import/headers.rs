//! The column headers that the importer recognises.

use std::sync::LazyLock;

use regex::Regex;

use crate::{
    dto::import::{ColumnRole, ImportKind},
    services::stations::names::to_name_key,
};

/// Each role with the name keys of its headers, separated by spaces, the most specific first.
type HeaderTable = [(ColumnRole, &'static str)];

const PROVINCE_HEADERS: &str =
    "provincename province provname prov provincecode provcode provinsie";

const STATION_HEADERS: &HeaderTable = &[
    (
        ColumnRole::Name,
        "stationname policestationname policestation station facilityname name compntnm facility",
    ),
    (ColumnRole::Province, PROVINCE_HEADERS),
    (
        ColumnRole::Latitude,
        "latitude lat gpslatitude gpslat locationy pointy ycoordinate ycoord y",
    ),
    (
        ColumnRole::Longitude,
        "longitude lng lon long gpslongitude gpslong locationx pointx xcoordinate xcoord x",
    ),
    (
        ColumnRole::Address,
        "physicaladdress streetaddress address physical street postaladdress postal",
    ),
    (ColumnRole::Town, "suburb town city towncity citytown"),
    (
        ColumnRole::Phones,
        "phones phone phonenumber phonenumbers phoneno telephone telephonenumber telephoneno \
        telephonenumbers tel telno telnumber contactnumber contactnumbers contactno landline cell \
        cellphone mobile",
    ),
    (ColumnRole::Kind, "kind facilitytype stationtype type"),
    (
        ColumnRole::Hours,
        "hours openinghours operatinghours officehours",
    ),
    (ColumnRole::Services, "services servicesoffered"),
    (
        ColumnRole::VictimSupport,
        "hasvictimsupport victimsupport victimsupportroom victimfriendlyroom victimfriendly vfr",
    ),
];

const STATS_HEADERS: &HeaderTable = &[
    (
        ColumnRole::Level,
        "regionlevel complevel componentlevel geolevel geographylevel level",
    ),
    (
        ColumnRole::Region,
        "stationname policestationname station policestation sapsstation stasie \
        precinctname precinct policeprecinct sapsprecinct componentname compname \
        component compntnm region regionname geography geo area name location place",
    ),
    (ColumnRole::Province, PROVINCE_HEADERS),
    (
        ColumnRole::Category,
        "subcategory crimesubcategory offence offense crime crimetype typeofcrime \
        offencetype crimecategory offencecategory category",
    ),
    (
        ColumnRole::Period,
        "period reportingperiod financialyear fiscalyear finyear fy year years",
    ),
    (
        ColumnRole::Quarter,
        "quarter qtr financialquarter fiscalquarter finquarter fyquarter quarterno quarternumber \
        quarternum qtrno kwartaal q",
    ),
    (
        ColumnRole::Count,
        "count counts crimecount incidents incidentcount cases numberofcases \
        numberofcrimes numberofincidents noofcases noofcrimes noofincidents reportedcases \
        casesreported recordedcrimes totalcases totalincidents incidences frequency crimes value \
        total",
    ),
];

/// Words that mark a numeric column as something other than the counts of a crime category.
const NON_CATEGORY_WORDS: &str = "id sid fid objectid code no nr number index row unnamed column x y \
    lat latitude lng lon long longitude population pop households area size density rank position \
    placement total sum all average mean rate ratio per percent percentage pct share change diff \
    difference year month quarter date ward district cluster municipality province station q qtr \
    postcode zip phone tel km";

fn get_header_table(kind: ImportKind) -> &'static HeaderTable {
    match kind {
        ImportKind::Stations => STATION_HEADERS,
        ImportKind::Stats => STATS_HEADERS,
    }
}

/// Returns the role that `header` names and the rank of that name, 0 being the most specific.
pub fn find_header_role(kind: ImportKind, header: &str) -> Option<(ColumnRole, usize)> {
    let key = to_name_key(header);
    let exact_match = get_header_table(kind).iter().find_map(|&(role, names)| {
        // Repeated columns are numbered: "Phone 1", "Phone 2".
        let key = key
            .trim_end_matches(|character: char| role.is_repeatable() && character.is_ascii_digit());
        Some((role, names.split(' ').position(|name| name == key)?))
    });
    exact_match.or_else(|| match kind {
        ImportKind::Stations => Some((find_coordinate_role(header)?, usize::MAX)),
        ImportKind::Stats => None,
    })
}

/// Recognises headers such as "Latitude (decimal degrees)" and "GIS_Longitude".
fn find_coordinate_role(header: &str) -> Option<ColumnRole> {
    match ["latitude", "longitude"].map(|word| has_any_word(header, word)) {
        [true, false] => Some(ColumnRole::Latitude),
        [false, true] => Some(ColumnRole::Longitude),
        _ => None,
    }
}

pub fn is_known_header(header: &str) -> bool {
    [ImportKind::Stations, ImportKind::Stats]
        .into_iter()
        .any(|kind| find_header_role(kind, header).is_some())
}

pub fn can_name_category(header: &str) -> bool {
    header.contains(char::is_alphabetic)
        && !header.contains('%')
        && !has_any_word(header, NON_CATEGORY_WORDS)
}

/// Whether `header` has one of the space-separated `words`, also as in `StationID` or `pop2022`.
pub fn has_any_word(header: &str, words: &str) -> bool {
    static WORD: LazyLock<Regex> =
        LazyLock::new(|| Regex::new("[A-Z]+[a-z]*|[a-z]+").expect("the pattern is valid"));
    WORD.find_iter(header)
        .any(|found| (words.split(' ')).any(|word| word.eq_ignore_ascii_case(found.as_str())))
}
