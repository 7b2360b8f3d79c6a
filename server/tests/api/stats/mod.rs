mod correction;
mod series;
