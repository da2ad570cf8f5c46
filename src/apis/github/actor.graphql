fragment ActorFields on Actor {
  __typename
  login
  avatarUrl(size: 96)
}
