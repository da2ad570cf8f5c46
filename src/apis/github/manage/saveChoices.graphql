mutation AddLabels($id: ID!, $ids: [ID!]!) {
  addLabelsToLabelable(input: {labelableId: $id, labelIds: $ids}) {
    clientMutationId
  }
}

mutation RemoveLabels($id: ID!, $ids: [ID!]!) {
  removeLabelsFromLabelable(input: {labelableId: $id, labelIds: $ids}) {
    clientMutationId
  }
}

mutation AddAssignees($id: ID!, $ids: [ID!]!) {
  addAssigneesToAssignable(input: {assignableId: $id, assigneeIds: $ids}) {
    clientMutationId
  }
}

mutation RemoveAssignees($id: ID!, $ids: [ID!]!) {
  removeAssigneesFromAssignable(input: {assignableId: $id, assigneeIds: $ids}) {
    clientMutationId
  }
}

mutation SetIssueMilestone($id: ID!, $milestoneId: ID) {
  updateIssue(input: {id: $id, milestoneId: $milestoneId}) {
    clientMutationId
  }
}

mutation SetPullMilestone($id: ID!, $milestoneId: ID) {
  updatePullRequest(input: {pullRequestId: $id, milestoneId: $milestoneId}) {
    clientMutationId
  }
}
