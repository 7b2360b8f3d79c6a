.layout {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 2rem;
  max-width: 80rem;
}

.content {
  flex: 1 1 26rem;
  min-width: 0;
}

.preview {
  position: sticky;
  top: 0;
}
